import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { SCREEN_PADDING } from '@/theme/metrics';

import { AlarmBanner } from '../alarms/AlarmBanner';
import { EmptyState } from '../controls/EmptyState';
import { ScreenFrame } from '../layout/ScreenFrame';

/** A full-screen message outside the navigator. The watch runs behind it, so it shows alarms. */
export function LaunchMessage(props: ComponentProps<typeof EmptyState>) {
  return (
    <ScreenFrame>
      <AlarmBanner style={styles.banner} />
      <EmptyState tone="caution" {...props} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ banner: { margin: SCREEN_PADDING } });
