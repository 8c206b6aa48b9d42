import { findEnclosingRange } from '@/engine/radar/rangeLadder';
import type { Target } from '@/engine/traffic/types';
import { navigateToTab, useRootNavigation } from '@/navigation/routes';
import { useRuntime } from '@/runtime/hooks';

/** Returns the action that selects a target and brings it into view on the radar. */
export function useShowOnRadar(): (target: Target) => void {
  const { stores } = useRuntime();
  const navigation = useRootNavigation();

  return ({ mmsi, position, distanceNm }) => {
    const { settings, updateSettings } = stores.settings.getState();
    if (distanceNm === null) {
      stores.radarUi.setState({ fallbackCenter: position });
    } else if (distanceNm > settings.rangeNm) {
      updateSettings({ rangeNm: findEnclosingRange(distanceNm) });
    }
    stores.radarUi.setState({ selectedMmsi: mmsi });
    navigateToTab(navigation, 'Radar');
  };
}
