import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getEffectiveVectorMode } from '@/engine/radar/vectorFrame';
import { formatMinutes } from '@/i18n/format/quantities';
import { strings } from '@/i18n/strings';
import { useSettings, useTrafficSnapshot, useUpdateSettings } from '@/runtime/hooks';
import { VECTOR_DURATIONS_MIN } from '@/store/settingsSchema';
import { useLayout } from '@/theme/useLayout';

import { Field } from '../controls/Field';
import { Pill } from '../controls/Pill';
import { SegmentedControl } from '../controls/SegmentedControl';
import { BottomSheet } from '../layout/BottomSheet';

const text = strings.radar;

/** Names the vectors that are drawn, and opens their settings. */
export function VectorPill() {
  const { vectorMode, vectorMin } = useSettings();
  const updateSettings = useUpdateSettings();
  const { isCompact, isTablet } = useLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const drawnMode = getEffectiveVectorMode(vectorMode, useTrafficSnapshot().ownShip);
  const modeNames = isTablet ? text.vectorModes : text.shortVectorModes;

  return (
    <>
      <Pill
        icon={isCompact ? undefined : ArrowUpRight}
        title={`${modeNames[drawnMode]} ${formatMinutes(vectorMin)}`}
        label={text.formatVectorLabel(`${text.vectorModes[drawnMode]} ${formatMinutes(vectorMin)}`)}
        onPress={() => setIsSheetOpen(true)}
        style={styles.pill}
      />
      {isSheetOpen && (
        <BottomSheet title={text.vectors} onClose={() => setIsSheetOpen(false)}>
          <Field
            label={text.vectorMode}
            hint={
              drawnMode === vectorMode
                ? text.vectorModeHints[vectorMode]
                : text.relativeUnavailableHint
            }
          >
            <SegmentedControl
              label={text.vectorMode}
              options={['true', 'relative'] as const}
              selectedOption={vectorMode}
              getTitle={(option) => text.vectorModes[option]}
              onSelect={(option) => updateSettings({ vectorMode: option })}
            />
          </Field>
          <Field label={text.vectorLength}>
            <SegmentedControl
              label={text.vectorLength}
              options={VECTOR_DURATIONS_MIN}
              selectedOption={vectorMin}
              getTitle={formatMinutes}
              onSelect={(option) => updateSettings({ vectorMin: option })}
            />
          </Field>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ pill: { flexShrink: 1 } });
