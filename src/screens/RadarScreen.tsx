import { StyleSheet, View } from 'react-native';

import { FIXED_LAYOUT_MAX_FONT_SCALE, MaxFontScaleContext } from '@/components/controls/AppText';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { LandscapePhoneRadar } from '@/components/radar/LandscapePhoneRadar';
import { PortraitPhoneRadar } from '@/components/radar/PortraitPhoneRadar';
import { TabletRadar } from '@/components/radar/TabletRadar';
import { useRuntime } from '@/runtime/hooks';
import { useLayout } from '@/theme/useLayout';

export function RadarScreen() {
  const { trial } = useRuntime();
  const { isTablet, isLandscape } = useLayout();
  const phoneRadar = isLandscape ? <LandscapePhoneRadar /> : <PortraitPhoneRadar />;

  return (
    <ScreenFrame>
      <MaxFontScaleContext value={FIXED_LAYOUT_MAX_FONT_SCALE}>
        <View onTouchStart={trial.recordTouch} style={styles.content}>
          {isTablet ? <TabletRadar isLandscape={isLandscape} /> : phoneRadar}
        </View>
      </MaxFontScaleContext>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
