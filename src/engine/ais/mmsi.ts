// The number ranges are those of ITU-R M.585.
type BeaconType = 'sart' | 'manOverboard' | 'epirb';

const MMSI_LENGTH = 9;
const BEACON_TYPE_BY_PREFIX: Record<number, BeaconType> = {
  970: 'sart',
  972: 'manOverboard',
  974: 'epirb',
};

/** The prefix of a coast station, group, aircraft, handheld, auxiliary craft or aid, then the MID. */
const MID_PATTERN = /^(?:00|0|111|8|98|99)?([2-7]\d\d)/;

export function formatMmsi(mmsi: number): string {
  return String(mmsi).padStart(MMSI_LENGTH, '0');
}

export function getBeaconType(mmsi: number): BeaconType | null {
  return BEACON_TYPE_BY_PREFIX[Math.floor(mmsi / 1_000_000)] ?? null;
}

export function isAuxiliaryCraftMmsi(mmsi: number): boolean {
  return mmsi >= 980_000_000 && mmsi < 990_000_000;
}

export function isCoastStationMmsi(mmsi: number): boolean {
  return mmsi >= 2_000_000 && mmsi < 8_000_000;
}

/** Returns the Maritime Identification Digits, which name the flag country. */
export function getMid(mmsi: number): number | null {
  const digits = formatMmsi(mmsi);
  const match = digits.length === MMSI_LENGTH ? MID_PATTERN.exec(digits) : null;
  return match === null ? null : Number(match[1]);
}
