import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { strings } from '@/i18n/strings';
import { createLogoSvg } from '@/theme/logoSvg';
import type { Palette } from '@/theme/palettes';
import { usePalette, useStyles } from '@/theme/ThemeContext';

import { AppText } from '../controls/AppText';

const LOGO_SIZE = 96;

export function Brand({ caption }: { caption: string }) {
  const styles = useStyles(createStyles);
  const { brand, primaryText, alarm } = usePalette();
  const logoSvg = createLogoSvg({ ring: brand, ownShip: primaryText, dangerSector: alarm }, 0.74);
  return (
    <View style={styles.brand}>
      <View aria-hidden style={styles.logo}>
        <SvgXml xml={logoSvg} width={LOGO_SIZE} height={LOGO_SIZE} />
      </View>
      <AppText role="heading" variant="display">
        {strings.common.appName}
      </AppText>
      <AppText variant="body" color="secondaryText" style={styles.caption}>
        {caption}
      </AppText>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    brand: { paddingVertical: 8, alignItems: 'center', gap: 4 },
    logo: {
      marginBottom: 8,
      borderRadius: 24,
      borderWidth: 1,
      borderColor: palette.dividerBorder,
      backgroundColor: palette.radarBackground,
    },
    caption: { textAlign: 'center' },
  });
