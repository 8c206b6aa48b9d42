import type { Target } from '@/engine/traffic/types';
import { useRootNavigation } from '@/navigation/routes';
import { useSelectedMmsi } from '@/runtime/hooks';

import { TargetList } from '../targets/TargetList';
import { useShowOnRadar } from '../targets/useShowOnRadar';

/** The list beside the plot. A tap selects a row's target, and a second tap opens its details. */
export function RadarTargetList({ hasControls }: { hasControls: boolean }) {
  const navigation = useRootNavigation();
  const selectedMmsi = useSelectedMmsi();
  const showOnRadar = useShowOnRadar();

  function handlePressTarget(target: Target): void {
    if (target.mmsi === selectedMmsi) navigation.navigate('TargetDetail', { mmsi: target.mmsi });
    else showOnRadar(target);
  }

  return <TargetList hasControls={hasControls} onPressTarget={handlePressTarget} />;
}
