import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { LONG_SILENCE_MS, SHORT_SILENCE_MS } from '@/engine/alarms/alarmMonitor';
import { TONE_BY_KIND } from '@/engine/alarms/soundPolicy';
import type { Alarm } from '@/engine/alarms/types';
import { describeAlarm } from '@/i18n/format/alarmText';
import { joinLabelParts } from '@/i18n/format/text';
import { strings } from '@/i18n/strings';
import { useRuntime, useSetting } from '@/runtime/hooks';
import { CARD_RADIUS, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { usePalette } from '@/theme/ThemeContext';
import { getSurfaceStyle } from '@/theme/tones';

import { AppText, FIXED_LAYOUT_MAX_FONT_SCALE, MaxFontScaleContext } from '../controls/AppText';
import { Icon } from '../controls/Icon';
import { Touchable } from '../controls/Touchable';

export const ALARM_BANNER_HEIGHT = 2 * TOUCH_TARGET_SIZE + 2;

interface AlarmBannerProps {
  onPressAlarm?(alarm: Alarm): void;
  style?: StyleProp<ViewStyle>;
}

/** Shows the most urgent unacknowledged alarm, or nothing. */
export function AlarmBanner({ onPressAlarm, style }: AlarmBannerProps) {
  const { stores, traffic } = useRuntime();
  const palette = usePalette();
  const units = useSetting('units');
  const [alarm, ...otherAlarms] = useStore(
    stores.alarms,
    useShallow((state) => state.alarms),
  );
  const isTestActive = useStore(stores.alarms, (state) => state.isTestActive);
  if (alarm === undefined && !isTestActive) return null;

  const { title, subject, detail } = alarm ? describeAlarm(alarm, units) : strings.alarms.test;
  const tone = alarm && TONE_BY_KIND[alarm.kind] !== 'caution' ? 'alarm' : 'caution';
  const otherCountText =
    otherAlarms.length > 0 && strings.alarms.formatOtherCount(otherAlarms.length);

  return (
    <MaxFontScaleContext value={FIXED_LAYOUT_MAX_FONT_SCALE}>
      <View role="alert" style={[styles.banner, getSurfaceStyle(tone, palette), style]}>
        <Touchable
          label={joinLabelParts([title, subject, detail, otherCountText])}
          onPress={() => alarm && onPressAlarm?.(alarm)}
          style={styles.summary}
        >
          <View style={styles.titleRow}>
            <Icon icon={TriangleAlert} color={tone} size={18} />
            <AppText
              variant="button"
              color={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.title}
            >
              {title}
            </AppText>
          </View>
          <AppText variant="control" color={tone} numberOfLines={1}>
            {subject}
          </AppText>
          <AppText variant="hint" color={tone} numberOfLines={1}>
            {detail}
          </AppText>
          {otherCountText && (
            <AppText variant="tab" color={tone}>
              {otherCountText}
            </AppText>
          )}
        </Touchable>
        <View style={styles.actions}>
          <Touchable
            label={strings.alarms.acknowledge}
            onPress={() => traffic.acknowledgeAlarms(alarm ? SHORT_SILENCE_MS : 0)}
            style={[styles.acknowledgeButton, { backgroundColor: palette[tone] }]}
          >
            <AppText variant="control" color="alarmForeground" allowFontScaling={false}>
              {strings.alarms.acknowledge}
            </AppText>
          </Touchable>
          {alarm && (
            <Touchable
              label={strings.alarms.silence}
              hitSlop={{ bottom: 8 }}
              onPress={() => traffic.acknowledgeAlarms(LONG_SILENCE_MS)}
              style={styles.silenceButton}
            >
              <AppText variant="label" color={tone} allowFontScaling={false}>
                {strings.alarms.silence}
              </AppText>
            </Touchable>
          )}
        </View>
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  banner: {
    height: ALARM_BANNER_HEIGHT,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    flexDirection: 'row',
  },
  summary: { flex: 1, paddingLeft: 12, justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  title: { flexShrink: 1 },
  actions: { width: 122, marginRight: 8, marginLeft: 2, justifyContent: 'center' },
  acknowledgeButton: {
    height: TOUCH_TARGET_SIZE,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  silenceButton: { height: 40, marginBottom: -8, alignItems: 'center', justifyContent: 'center' },
});
