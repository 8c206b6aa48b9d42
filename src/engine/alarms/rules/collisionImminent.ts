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
  let imminentMmsis = new Set<number>();

  return ({ snapshot, settings }, isAcknowledged) => {
    const isImminent = (target: Target) =>
      isImminentApproach(target, settings.cpaAlarmNm / 2) &&
      isCollisionRisk(target, snapshot.ownShip);

    const previousMmsis = imminentMmsis;
    imminentMmsis = new Set(snapshot.urgentTargets.filter(isImminent).map(({ mmsi }) => mmsi));
    for (const mmsi of imminentMmsis) {
      if (!previousMmsis.has(mmsi) && isAcknowledged('collision', mmsi))
        episodes.openEpisode(mmsi, snapshot.nowMs);
    }

    return episodes.updateEpisodes(snapshot, isImminent).map((target) => ({
      kind: 'collisionImminent',
      mmsi: target.mmsi,
      target,
      isConditionMet: isImminent(target),
    }));
  };
}
