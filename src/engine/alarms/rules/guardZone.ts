import { isUnderWay } from '../../geo/motion';
import { isVessel } from '../../traffic/targetKind';
import type { Target } from '../../traffic/types';
import { createEpisodeSet } from '../episodeSet';
import type { AlarmRule } from '../types';

/** A moving vessel is inside the user's ring. Raised once until it has left the ring. */
export function createGuardZoneRule(): AlarmRule {
  let episodes = createEpisodeSet();

  return ({ snapshot, settings }) => {
    if (!settings.isGuardZoneEnabled) {
      episodes = createEpisodeSet();
      return [];
    }

    const isInsideZone = (target: Target) => (target.distanceNm ?? Infinity) < settings.guardZoneNm;
    for (const target of snapshot.targets.filter(isInsideZone)) {
      const isMovingVessel = isVessel(target.kind) && !target.isStale && isUnderWay(target.report);
      if (isMovingVessel) episodes.openEpisode(target.mmsi, snapshot.nowMs);
    }

    return episodes.updateEpisodes(snapshot, isInsideZone).map((target) => ({
      kind: 'guardZone',
      mmsi: target.mmsi,
      target,
      isConditionMet: isInsideZone(target),
    }));
  };
}
