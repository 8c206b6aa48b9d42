import { findTrafficView } from '@/engine/radar/trafficCenter';
import { useRuntime } from '@/runtime/hooks';

/** Returns the action that gives the plot a centre and a range while the own position is unknown. */
export function useCenterOnTraffic(): () => void {
  const { stores, traffic } = useRuntime();
  return () => {
    // The last snapshot may hold only the first lines of a burst, and the view is computed once.
    traffic.refreshTraffic();
    const view = findTrafficView(stores.traffic.getState().targets);
    if (view === null) return;
    stores.radarUi.setState({ fallbackCenter: view.center });
    stores.settings.getState().updateSettings({ rangeNm: view.rangeNm });
  };
}
