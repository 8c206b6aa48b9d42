import { strings } from '@/i18n/strings';

import type { ParseResult } from './parseResult';

const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/;

/** Accepts a decimal point or comma. */
export function parseDecimal(text: string): ParseResult<number> {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText)) return { error: strings.inputErrors.notANumber };
  return { value: Number(trimmedText.replace(',', '.')) };
}

/** Accepts digits in groups, as licences print them. Empty text clears the value. */
export function parseMmsi(text: string): ParseResult<number | null> {
  const digits = text.replace(/[\s.-]/g, '');
  if (digits === '') return { value: null };
  if (!/^\d{9}$/.test(digits) || Number(digits) === 0) return { error: strings.inputErrors.mmsi };
  return { value: Number(digits) };
}
