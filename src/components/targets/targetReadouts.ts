import type { Target } from '@/engine/traffic/types';
import {
  createDistanceQuantity,
  createSpeedQuantity,
  createTcpaQuantity,
  formatDirection,
  type Units,
} from '@/i18n/format/quantities';
import { strings } from '@/i18n/strings';

import type { ReadoutContent } from '../controls/ReadoutRow';

const labels = strings.quantities;

export function createTargetReadouts(target: Target, units: Units, hasShortLabels = false) {
  const color = target.isDangerous ? 'alarm' : 'primaryText';
  return {
    cpa: { label: labels.cpa, color, ...createDistanceQuantity(target.cpaNm, units) },
    tcpa: { label: labels.tcpa, color, ...createTcpaQuantity(target.tcpaMin) },
    distance: {
      label: hasShortLabels ? labels.distanceShort : labels.distance,
      ...createDistanceQuantity(target.distanceNm, units),
    },
    bearing: {
      label: hasShortLabels ? labels.bearingShort : labels.bearing,
      value: formatDirection(target.bearingDeg),
    },
    sog: { label: labels.sog, ...createSpeedQuantity(target.report.sog, units) },
    cog: { label: labels.cog, value: formatDirection(target.report.cog) },
  } satisfies Record<string, ReadoutContent>;
}
