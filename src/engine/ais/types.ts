/** The satellite position report, precise to 0.1 nm only. */
export const LONG_RANGE_TYPE = 27;

export interface Eta {
  month: number | null;
  day: number | null;
  hour: number | null;
  minute: number | null;
}

/** The dynamic fields of a position message. Null means absent from the type, or not available. */
export interface PositionReport {
  lat: number | null;
  lon: number | null;
  /** Knots. */
  sog: number | null;
  /** Degrees true. */
  cog: number | null;
  /** Degrees true. */
  heading: number | null;
  /** Degrees per minute; starboard is positive. */
  rot: number | null;
  /** Set instead of `rot` when the vessel reports a turn without a rate (raw value ±127). */
  turnDirection: 'port' | 'starboard' | null;
  navStatus: number | null;
  /** Metres. */
  altitude: number | null;
}

/** Identity, voyage and dimension fields. Lengths are in metres. */
export interface StaticData {
  name: string | null;
  callsign: string | null;
  imo: number | null;
  shipType: number | null;
  destination: string | null;
  eta: Eta | null;
  draught: number | null;
  /** From the position reference to the bow (A), stern (B), port side (C) and starboard side (D). */
  dimA: number | null;
  dimB: number | null;
  dimC: number | null;
  dimD: number | null;
  mothershipMmsi: number | null;
  aidType: number | null;
  virtualAid: boolean | null;
  offPosition: boolean | null;
}

export interface PositionMessage {
  kind: 'position';
  type: 1 | 2 | 3 | 4 | 9 | 18 | 19 | 21 | 27;
  mmsi: number;
  report: PositionReport;
  /** The static fields of types 19 and 21; null for the other types. */
  staticData: Partial<StaticData> | null;
}

export interface StaticMessage {
  kind: 'static';
  type: 5 | 24;
  mmsi: number;
  /** Only the fields that this type, or this part of type 24, carries. */
  staticData: Partial<StaticData>;
}

export interface SafetyTextMessage {
  kind: 'safety';
  type: 12 | 14;
  mmsi: number;
  /** Null for a broadcast (type 14). */
  destMmsi: number | null;
  text: string;
}

export type AisMessage = PositionMessage | StaticMessage | SafetyTextMessage;
