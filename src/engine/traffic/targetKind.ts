import { getBeaconType } from '../ais/mmsi';
import { LONG_RANGE_TYPE, type PositionMessage } from '../ais/types';
import type { TargetKind } from './types';

const KIND_BY_MESSAGE_TYPE: Record<PositionMessage['type'], TargetKind> = {
  1: 'classA',
  2: 'classA',
  3: 'classA',
  4: 'base',
  9: 'sar',
  18: 'classB',
  19: 'classB',
  21: 'aton',
  27: 'classA',
};

export function getTargetKind(message: PositionMessage, previousKind?: TargetKind): TargetKind {
  if (getBeaconType(message.mmsi) !== null) return 'distressBeacon';
  // Both classes transmit type 27.
  if (message.type === LONG_RANGE_TYPE && previousKind === 'classB') return previousKind;
  return KIND_BY_MESSAGE_TYPE[message.type];
}

export function isVessel(kind: TargetKind): boolean {
  return kind === 'classA' || kind === 'classB';
}

export function isFixedStation(kind: TargetKind): boolean {
  return kind === 'aton' || kind === 'base';
}
