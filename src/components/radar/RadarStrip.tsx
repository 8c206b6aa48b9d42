import { findTarget } from '@/engine/traffic/trafficSnapshot';
import { useSelectedMmsi, useTrafficSnapshot, useTrialMotion } from '@/runtime/hooks';
import { useLayout } from '@/theme/useLayout';

import { useFontScale } from '../controls/AppText';
import { TrialPanel } from '../trial/TrialPanel';
import { TargetStrip } from './TargetStrip';
import { TrafficSummary } from './TrafficSummary';

const REGULAR_HEIGHT = 160;
const COMPACT_HEIGHT = 104;

export function useStripHeight(): number {
  const fontScale = Math.max(useFontScale(), 1);
  return (useLayout().isCompact ? COMPACT_HEIGHT : REGULAR_HEIGHT) * fontScale;
}

/** The trial panel, the selected target or the traffic summary. Only the first can be taller. */
export function RadarStrip({ hasSummary = true }: { hasSummary?: boolean }) {
  const height = useStripHeight();
  const trialMotion = useTrialMotion();
  const selectedTarget = findTarget(useTrafficSnapshot(), useSelectedMmsi());

  if (trialMotion !== null)
    return (
      <TrialPanel motion={trialMotion} style={{ minHeight: Math.max(height, REGULAR_HEIGHT) }} />
    );
  if (selectedTarget !== null) return <TargetStrip target={selectedTarget} style={{ height }} />;
  return hasSummary ? <TrafficSummary style={{ height }} /> : null;
}
