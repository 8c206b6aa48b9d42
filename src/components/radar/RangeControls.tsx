import Route from 'lucide-react-native/icons/route';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { stepRange } from '@/engine/radar/rangeLadder';
import { formatRange } from '@/i18n/format/quantities';
import { strings } from '@/i18n/strings';
import {
  useConnectionState,
  useRuntime,
  useSettings,
  useTrafficSnapshot,
  useUpdateSettings,
} from '@/runtime/hooks';
import { isTrialAvailable } from '@/runtime/trialController';

import { Pill } from '../controls/Pill';
import { Stepper } from '../controls/Stepper';
import { ControlRow } from './ControlRow';
import { VectorPill } from './VectorPill';

export function RangeControls() {
  const { rangeNm, units } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <ControlRow
      left={
        <>
          <TrialPill />
          <VectorPill />
        </>
      }
      right={
        <Stepper
          valueText={formatRange(rangeNm, units)}
          decreaseLabel={strings.radar.decreaseRange}
          increaseLabel={strings.radar.increaseRange}
          canDecrease={stepRange(rangeNm, -1) !== rangeNm}
          canIncrease={stepRange(rangeNm, 1) !== rangeNm}
          onStep={(direction) => updateSettings({ rangeNm: stepRange(rangeNm, direction) })}
          style={styles.rangeStepper}
        />
      }
    />
  );
}

function TrialPill() {
  const { stores, trial } = useRuntime();
  const isActive = useStore(stores.radarUi, (state) => state.trial !== null);
  const isAvailable = isTrialAvailable(useTrafficSnapshot(), useConnectionState().isDown);
  return (
    <Pill
      role="switch"
      icon={Route}
      tone={isActive ? 'caution' : 'neutral'}
      label={strings.trial.buttonLabel}
      aria-checked={isActive}
      disabled={!isAvailable}
      onPress={isActive ? trial.endTrial : trial.startTrial}
    />
  );
}

const styles = StyleSheet.create({ rangeStepper: { width: 146 } });
