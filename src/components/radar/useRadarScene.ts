import { useMemo } from 'react';
import { useStore } from 'zustand';

import { createRadarScene, type RadarScene } from '@/engine/radar/radarScene';
import { formatTargetName } from '@/i18n/format/targetText';
import {
  useConnectionState,
  useRuntime,
  useSelectedMmsi,
  useSettings,
  useTrafficSnapshot,
} from '@/runtime/hooks';

export function useRadarScene(radiusPt: number): RadarScene {
  const snapshot = useTrafficSnapshot();
  const settings = useSettings();
  const selectedMmsi = useSelectedMmsi();
  const fallbackCenter = useStore(useRuntime().stores.radarUi, (state) => state.fallbackCenter);
  const isConnectionDown = useConnectionState().isDown;

  return useMemo(
    () =>
      createRadarScene({
        snapshot,
        settings,
        radiusPt,
        selectedMmsi,
        fallbackCenter,
        isConnectionDown,
        getLabelText: formatTargetName,
      }),
    [snapshot, settings, radiusPt, selectedMmsi, fallbackCenter, isConnectionDown],
  );
}
