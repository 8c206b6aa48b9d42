import type { AisMessage } from '@/engine/ais/types';
import type { OwnShip, Target } from '@/engine/traffic/types';
import { formatEta } from '@/i18n/format/time';

import type { AisFields } from '../nmea/aisBits';

export function flattenMessage(message: AisMessage): AisFields {
  const { type, mmsi } = message;
  if (message.kind === 'safety')
    return { type, mmsi, destMmsi: message.destMmsi, text: message.text };
  return { type, mmsi, ...(message.kind === 'position' && message.report), ...message.staticData };
}

export function flattenOwnShip({ mmsi, position, cog, sog, heading, source, updatedAt }: OwnShip) {
  return {
    mmsi,
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
    cog,
    sog,
    heading,
    source,
    updatedAt,
  };
}

export function flattenTarget(target: Target) {
  const { mmsi, kind, staticData, report, distanceNm, bearingDeg, cpaNm, tcpaMin } = target;
  const { isDangerous, isStale, isActiveBeacon, lastSeen } = target;
  return {
    mmsi,
    kind,
    ...staticData,
    eta: staticData.eta && formatEta(staticData.eta),
    ...report,
    distanceNm,
    bearingDeg,
    cpaNm,
    tcpaMin,
    isDangerous,
    isStale,
    isActiveBeacon,
    lastSeen,
  };
}
