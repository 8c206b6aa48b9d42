import { formatMmsi } from '@/engine/ais/mmsi';
import type { PositionReport } from '@/engine/ais/types';
import { getHullSize } from '@/engine/radar/hullOutline';
import type { Target } from '@/engine/traffic/types';
import { formatCoordinate } from '@/i18n/format/coordinates';
import { formatDirection, formatMetres, formatSpeed, type Units } from '@/i18n/format/quantities';
import { formatCode, formatHazardCategory } from '@/i18n/format/targetText';
import { formatAge, formatEta } from '@/i18n/format/time';
import { strings } from '@/i18n/strings';

const text = strings.targetDetail;

export interface DetailField {
  label: string;
  value: string;
}

/** The fields that the heading does not show, in plain words. Empty fields are left out. */
export function listDetailFields(
  target: Target,
  nowMs: number,
  units: Units,
): Record<keyof typeof text.sections, DetailField[]> {
  const { report, staticData } = target;
  const hullSize = getHullSize(staticData);
  return {
    identity: [
      ...createField('callsign', staticData.callsign),
      ...createField('imo', staticData.imo),
      ...createField('mothership', staticData.mothershipMmsi, formatMmsi),
    ],
    motion: [
      ...createField('status', report.navStatus, (code) => formatCode(code, strings.navStatuses)),
      ...createField('sog', report.sog, (sog) => formatSpeed(sog, units)),
      ...createField('cog', report.cog, formatDirection),
      ...createField('heading', report.heading, formatDirection),
      ...createField('rot', formatRateOfTurn(report)),
      ...createField('altitude', report.altitude, formatMetres),
    ],
    voyage: [
      ...createField('destination', staticData.destination),
      ...createField('eta', staticData.eta, formatEta),
      ...createField('draught', staticData.draught, formatMetres),
      ...createField('cargo', staticData.shipType, formatHazardCategory),
    ],
    position: [
      ...createField('status', staticData.offPosition ? text.offPosition : null),
      ...createField('latitude', formatCoordinate(report, 'lat')),
      ...createField('longitude', formatCoordinate(report, 'lon')),
      ...createField('lastSeen', formatAge(nowMs - target.lastSeen)),
    ],
    dimensions: [
      ...createField('length', hullSize, ({ lengthM }) => formatMetres(lengthM)),
      ...createField('beam', hullSize, ({ beamM }) => formatMetres(beamM)),
      ...createField('dimA', staticData.dimA, formatMetres),
      ...createField('dimB', staticData.dimB, formatMetres),
      ...createField('dimC', staticData.dimC, formatMetres),
      ...createField('dimD', staticData.dimD, formatMetres),
    ],
  };
}

/** Returns no field when `rawValue` or its text is null. */
function createField<Value>(
  name: keyof typeof text.fields,
  rawValue: Value | null,
  formatValue: (value: Value) => string | null = String,
): DetailField[] {
  const value = rawValue === null ? null : formatValue(rawValue);
  return value === null ? [] : [{ label: text.fields[name], value }];
}

function formatRateOfTurn({ rot, turnDirection }: PositionReport): string | null {
  const { sides } = strings.quantities;
  if (turnDirection !== null) return text.formatTurn(sides[turnDirection]);
  if (rot === null) return null;
  const degreesPerMinute = Math.abs(rot).toFixed(1);
  if (Number(degreesPerMinute) === 0) return text.notTurning;
  return text.formatRateOfTurn(degreesPerMinute, rot > 0 ? sides.starboard : sides.port);
}
