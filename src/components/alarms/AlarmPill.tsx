import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';

import { LONG_SILENCE_MS } from '@/engine/alarms/alarmMonitor';
import { findAlarmPreset } from '@/engine/alarms/alarmPresets';
import { formatCountdown } from '@/i18n/format/time';
import { strings } from '@/i18n/strings';
import { useFocusedStore, useRuntime, useSettings, useTrafficSnapshot } from '@/runtime/hooks';

import { Button } from '../controls/Button';
import { Section } from '../controls/Card';
import { Notice } from '../controls/Notice';
import { Paragraph } from '../controls/Paragraph';
import { Pill } from '../controls/Pill';
import { BottomSheet } from '../layout/BottomSheet';
import { SettingSwitch } from '../settings/SettingSwitch';
import { AlarmPresetControl } from './AlarmPresetControl';

const text = strings.alarms;

/** Names the alarm preset, or the reason why alarms will not sound. */
export function AlarmPill() {
  const { stores, traffic } = useRuntime();
  const settings = useSettings();
  const { nowMs, sourceType } = useTrafficSnapshot();
  const silencedUntilMs = useFocusedStore(stores.alarms, (state) => state.silencedUntilMs);
  const hasSoundFault = useFocusedStore(stores.device, ({ faults }) => faults.sound !== undefined);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const isFeed = sourceType === 'feed';
  const countdown = silencedUntilMs === null ? null : formatCountdown(silencedUntilMs - nowMs);
  const warning = getWarning({
    isFeed,
    isSoundEnabled: settings.isSoundEnabled,
    hasSoundFault,
    countdown,
  });
  const title = warning ?? text.presets[findAlarmPreset(settings) ?? 'custom'];

  return (
    <>
      <Pill
        icon={warning ? BellOff : Bell}
        tone={warning ? 'caution' : 'neutral'}
        title={title}
        label={text.formatButtonLabel(title)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title={text.sheetTitle} onClose={() => setIsSheetOpen(false)}>
          {isFeed && <Notice icon={BellOff} tone="caution" title={text.off} hint={text.feedHint} />}
          <AlarmPresetControl />
          <Section>
            <SettingSwitch name="isSoundEnabled" />
          </Section>
          <Button
            variant="neutral"
            icon={BellOff}
            title={text.silence}
            disabled={isFeed}
            onPress={() => traffic.acknowledgeAlarms(LONG_SILENCE_MS)}
          />
          {countdown !== null && (
            <Button
              variant="tinted"
              icon={Bell}
              title={text.formatEndSilence(countdown)}
              onPress={traffic.endSilence}
            />
          )}
          <Paragraph>{text.silenceHint}</Paragraph>
        </BottomSheet>
      )}
    </>
  );
}

interface SoundState {
  isFeed: boolean;
  isSoundEnabled: boolean;
  hasSoundFault: boolean;
  countdown: string | null;
}

function getWarning({
  isFeed,
  isSoundEnabled,
  hasSoundFault,
  countdown,
}: SoundState): string | null {
  if (isFeed) return text.off;
  if (!isSoundEnabled) return text.soundOff;
  if (hasSoundFault) return text.soundFailed;
  return countdown && text.formatSilenced(countdown);
}
