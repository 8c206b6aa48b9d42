import { createPolarVector, subtractVectors, type Vector } from '../geo/vector';
import { isVessel } from '../traffic/targetKind';
import { findTarget } from '../traffic/trafficSnapshot';
import type { Target, TrafficSnapshot } from '../traffic/types';
import { computeClosestApproach } from './closestApproach';
import { getManoeuvreLimits, isDangerousApproach } from './dangerRule';
import type { ClosestApproach, DangerLimits, TrialMotion } from './types';

export interface TrialOutcome {
  target: Target;
  /** Null when the target's motion is unknown. */
  approach: ClosestApproach | null;
}

export interface TrialResult {
  primaryOutcome: TrialOutcome | null;
  /** The vessels that would be dangerous on the trial motion, soonest first. */
  dangerousOutcomes: TrialOutcome[];
}

export function evaluateTrial(
  snapshot: TrafficSnapshot,
  motion: TrialMotion,
  limits: DangerLimits,
  selectedMmsi: number | null,
): TrialResult {
  const ownVelocityKn = createPolarVector(motion.courseDeg, motion.speedKn);

  const dangerousOutcomes: TrialOutcome[] = [];
  for (const target of snapshot.targets) {
    if (!isVessel(target.kind)) continue;
    const approach = computeTrialApproach(target, ownVelocityKn);
    const isDangerous =
      approach === null
        ? target.isDangerous
        : isDangerousApproach(approach, getManoeuvreLimits(target.isDangerous, limits));
    if (isDangerous) dangerousOutcomes.push({ target, approach });
  }
  dangerousOutcomes.sort(
    (first, second) => (first.approach?.tcpaMin ?? 0) - (second.approach?.tcpaMin ?? 0),
  );

  const primaryTarget = findPrimaryTrialTarget(snapshot, selectedMmsi);
  const primaryOutcome = primaryTarget
    ? { target: primaryTarget, approach: computeTrialApproach(primaryTarget, ownVelocityKn) }
    : null;
  return { primaryOutcome, dangerousOutcomes };
}

/** The selected target, else the most urgent vessel. */
export function findPrimaryTrialTarget(
  snapshot: TrafficSnapshot,
  selectedMmsi: number | null,
): Target | undefined {
  return (
    findTarget(snapshot, selectedMmsi) ?? snapshot.urgentTargets.find(({ kind }) => isVessel(kind))
  );
}

function computeTrialApproach(target: Target, ownVelocityKn: Vector): ClosestApproach | null {
  if (target.relativePositionNm === null || target.velocityKn === null) return null;
  const relativeVelocityKn = subtractVectors(target.velocityKn, ownVelocityKn);
  return computeClosestApproach(target.relativePositionNm, relativeVelocityKn);
}
