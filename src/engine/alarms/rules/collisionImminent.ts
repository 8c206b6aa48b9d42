import type { Target } from '../../traffic/types';
import { createEpisodeSet } from '../episodeSet';
import type { AlarmRule } from '../types';
import { isCollisionRisk } from './collision';

const IMMINENT_TCPA_MIN = 3;

export function isImminentApproach({ cpaNm, tcpaMin }: Target, cpaLimitNm: number): boolean {
  return cpaNm !== null && cpaNm < cpaLimitNm && tcpaMin !== null && tcpaMin < IMMINENT_TCPA_MIN;
}

/**
 * An acknowledged collision risk comes within 3 minutes, at under half the CPA limit. A risk that
 * was already that close when the user acknowledged it is not raised a second time.
 */
export function createCollisionImminentRule(): AlarmRule {
  const episodes = createEpisodeSet();
  let wasAcknowledgedAtStart = new Map<number, boolean>();

  return ({ snapshot, settings }, isAcknowledged) => {
    const isImminent = (target: Target) =>
      isImminentApproach(target, settings.cpaAlarmNm / 2) &&
      isCollisionRisk(target, snapshot.ownShip);
    for (const target of snapshot.urgentTargets) {
      if (isImminent(target)) episodes.openEpisode(target.mmsi, snapshot.nowMs);
    }

    const targets = episodes.updateEpisodes(snapshot, isImminent);
    wasAcknowledgedAtStart = new Map(
      targets.map(({ mmsi }) => [
        mmsi,
        wasAcknowledgedAtStart.get(mmsi) ?? isAcknowledged('collision', mmsi),
      ]),
    );
    return targets
      .filter(({ mmsi }) => wasAcknowledgedAtStart.get(mmsi))
      .map((target) => ({
        kind: 'collisionImminent',
        mmsi: target.mmsi,
        target,
        isHolding: isImminent(target),
      }));
  };
}
