import type { Eta } from '@/engine/ais/types';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@/engine/units';

import { strings } from '../strings';
import { padNumber } from './text';

const { secondsUnit, minutesUnit, hoursUnit, months } = strings.quantities;

export function formatDuration(durationMs: number): string {
  if (durationMs < MS_PER_MINUTE) return `${Math.floor(durationMs / MS_PER_SECOND)} ${secondsUnit}`;
  if (durationMs < 2 * MS_PER_HOUR)
    return `${Math.floor(durationMs / MS_PER_MINUTE)} ${minutesUnit}`;
  return `${Math.floor(durationMs / MS_PER_HOUR)} ${hoursUnit}`;
}

export function formatAge(ageMs: number): string {
  return strings.quantities.formatAge(formatDuration(ageMs));
}

export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(0, Math.round(remainingMs / MS_PER_SECOND));
  return `${Math.floor(totalSeconds / 60)}:${padNumber(totalSeconds % 60, 2)}`;
}

/** The local time, preceded by the date unless it is on the same day as `today`. */
export function formatWallTime(time: Date, today: Date): string {
  const clockTime = formatClockTime(time.getHours(), time.getMinutes());
  if (time.toDateString() === today.toDateString()) return clockTime;
  return `${formatDate(time.getDate(), time.getMonth())} ${clockTime}`;
}

/** Returns null when neither the date nor the time is known. */
export function formatEta({ month, day, hour, minute }: Eta): string | null {
  const parts = [];
  if (month !== null && day !== null) parts.push(formatDate(day, month - 1));
  if (hour !== null && minute !== null)
    parts.push(strings.targetDetail.formatUtcTime(formatClockTime(hour, minute)));
  // Transponders that were never given an ETA send all zeros, which would read as midnight.
  const isUnset = month === null && hour === 0 && minute === 0;
  return parts.length === 0 || isUnset ? null : parts.join(', ');
}

function formatDate(day: number, monthIndex: number): string {
  return `${day} ${months[monthIndex]}`;
}

function formatClockTime(hour: number, minute: number): string {
  return `${padNumber(hour, 2)}:${padNumber(minute, 2)}`;
}
