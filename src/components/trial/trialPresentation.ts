import type { TrialResult } from '@/engine/collision/trialManoeuvre';
import { normalizeSignedDegrees } from '@/engine/geo/angle';
import { isUnderWay } from '@/engine/geo/motion';
import type { OwnShip } from '@/engine/traffic/types';
import {
  createDistanceQuantity,
  formatDirection,
  formatDistance,
  type Units,
} from '@/i18n/format/quantities';
import { formatTargetName } from '@/i18n/format/targetText';
import { strings } from '@/i18n/strings';

const text = strings.trial;

export function formatTrialTitle(courseDeg: number, ownShip: OwnShip): string {
  if (ownShip.cog === null || !isUnderWay(ownShip))
    return text.formatCourse(formatDirection(courseDeg));
  const turnDeg = normalizeSignedDegrees(courseDeg - Math.round(ownShip.cog));
  if (turnDeg === 0) return text.presentCourse;
  return text.formatTurn(
    Math.abs(turnDeg),
    strings.quantities.sides[turnDeg > 0 ? 'starboard' : 'port'],
  );
}

export function formatPrimaryOutcome({ primaryOutcome }: TrialResult, units: Units): string | null {
  if (primaryOutcome === null) return null;
  const { target, approach } = primaryOutcome;
  return text.formatOutcome(
    formatTargetName(target),
    formatDistance(approach?.cpaNm ?? null, units),
    createDistanceQuantity(target.cpaNm, units).value,
  );
}

/** Names the vessels, other than the primary one, that the trial leaves or makes dangerous. */
export function formatTrialDangers(
  { primaryOutcome, dangerousOutcomes }: TrialResult,
  units: Units,
): string {
  const [firstOutcome, ...otherOutcomes] = dangerousOutcomes.filter(
    ({ target }) => target !== primaryOutcome?.target,
  );
  if (firstOutcome === undefined)
    return dangerousOutcomes.length > 0 ? text.primaryIsDangerous : text.noDanger;
  const cpaText = formatDistance(firstOutcome.approach?.cpaNm ?? null, units);
  return text.formatDanger(formatTargetName(firstOutcome.target), cpaText, otherOutcomes.length);
}
