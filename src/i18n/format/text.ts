type OptionalParts = readonly (string | null | undefined | false)[];

/** Joins the parts that are present with a middle dot. */
export function joinParts(parts: OptionalParts): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts that are present with a comma, at which a screen reader pauses. */
export function joinLabelParts(parts: OptionalParts): string {
  return parts.filter(Boolean).join(', ');
}

export function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}
