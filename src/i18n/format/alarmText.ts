import { formatMmsi, getBeaconType } from '@/engine/ais/mmsi';
import type { Alarm, AlarmKind } from '@/engine/alarms/types';
import type { Target } from '@/engine/traffic/types';

import { strings } from '../strings';
import { formatDirection, formatDistance, formatTcpa, type Units } from './quantities';
import { formatTargetName } from './targetText';

interface AlarmText {
  title: string;
  subject: string;
  detail: string;
}

const text = strings.alarms;

export function describeAlarm({ kind, mmsi, target }: Alarm, units: Units): AlarmText {
  if (mmsi === null) return text[kind];

  if (kind === 'distress') {
    return {
      title: text.beaconTitles[getBeaconType(mmsi) ?? 'sart'],
      subject: formatMmsi(mmsi),
      detail: target === null ? text.noPositionYet : formatLocation(target, units),
    };
  }

  return {
    title: text.titles[kind],
    subject: formatTargetName(target),
    detail: formatVesselDetail(kind, target, units),
  };
}

function formatVesselDetail(kind: AlarmKind, target: Target, units: Units): string {
  if (kind === 'targetLost') return text.noRecentReport;
  if (kind === 'guardZone' || target.tcpaMin === null) return formatLocation(target, units);
  return text.formatApproach(formatDistance(target.cpaNm, units), formatTcpa(target.tcpaMin));
}

function formatLocation({ distanceNm, bearingDeg }: Target, units: Units): string {
  if (distanceNm === null) return text.unknownDistance;
  return text.formatLocation(formatDistance(distanceNm, units), formatDirection(bearingDeg));
}
