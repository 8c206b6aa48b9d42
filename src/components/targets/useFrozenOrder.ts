import { useEffect, useRef, useState } from 'react';

import type { Target, TrafficSnapshot } from '@/engine/traffic/types';

/** Long enough to lift a finger after scrolling and tap the row that it found. */
const RELEASE_DELAY_MS = 2000;

/** Keeps the rows in order while the list is touched. Their values still update. */
export function useFrozenOrder(sortedTargets: readonly Target[], snapshot: TrafficSnapshot) {
  const [frozenTargets, setFrozenTargets] = useState<readonly Target[] | null>(null);
  const releaseTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(releaseTimerRef.current), []);

  function freezeOrder(): void {
    clearTimeout(releaseTimerRef.current);
    setFrozenTargets(frozenTargets ?? sortedTargets);
  }

  function scheduleRelease(): void {
    clearTimeout(releaseTimerRef.current);
    releaseTimerRef.current = setTimeout(() => setFrozenTargets(null), RELEASE_DELAY_MS);
  }

  return {
    targets:
      frozenTargets?.map((target) => snapshot.targetsByMmsi.get(target.mmsi) ?? target) ??
      sortedTargets,
    releaseOrder: () => setFrozenTargets(null),
    // A scroll cancels the touch, and then reports its own start and end.
    touchHandlers: {
      onTouchStart: freezeOrder,
      onTouchEnd: scheduleRelease,
      onTouchCancel: scheduleRelease,
      onScrollBeginDrag: freezeOrder,
      onScrollEndDrag: scheduleRelease,
    },
  };
}
