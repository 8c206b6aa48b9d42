import type { StaticData } from '../ais/types';

export const EMPTY_STATIC_DATA: StaticData = {
  name: null,
  callsign: null,
  imo: null,
  shipType: null,
  destination: null,
  eta: null,
  draught: null,
  dimA: null,
  dimB: null,
  dimC: null,
  dimD: null,
  mothershipMmsi: null,
  aidType: null,
  virtualAid: null,
  offPosition: null,
};

/** A blank field clears its value, as a finished voyage does the destination, except the name. */
export function mergeStaticData(previous: StaticData, update: Partial<StaticData>): StaticData {
  return { ...previous, ...update, name: update.name ?? previous.name };
}
