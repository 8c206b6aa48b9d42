import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING } from '@/theme/metrics';
import type { ColorName } from '@/theme/palettes';
import type { Tone } from '@/theme/tones';

import { AppText, MaxFontScaleContext } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './Tile';
import { Touchable } from './Touchable';

const ACCESSORY_MAX_FONT_SCALE = 1.4;

interface RowProps {
  tile: ReactNode;
  title: string;
  hint?: string;
  hintColor?: ColorName;
  /** Drawn after the text. */
  children?: ReactNode;
}

export function Row({ tile, title, hint, hintColor = 'secondaryText', children }: RowProps) {
  return (
    <View style={styles.row}>
      {tile}
      <View style={styles.texts}>
        <AppText variant="rowTitle">{title}</AppText>
        {hint !== undefined && (
          <AppText variant="hint" color={hintColor}>
            {hint}
          </AppText>
        )}
      </View>
      <MaxFontScaleContext value={ACCESSORY_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
    </View>
  );
}

export interface LinkRowProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  hint?: string;
  value?: string;
  disabled?: boolean;
  onPress(): void;
}

export function LinkRow({ icon, tone, title, hint, value, disabled, onPress }: LinkRowProps) {
  return (
    <Touchable
      label={value === undefined ? title : `${title}, ${value}`}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={onPress}
    >
      <Row tile={<IconTile icon={icon} tone={tone} />} title={title} hint={hint}>
        <View style={styles.accessory}>
          {value !== undefined && (
            <AppText variant="body" color="secondaryText" style={styles.value}>
              {value}
            </AppText>
          )}
          <Icon icon={ChevronRight} color="secondaryText" size={18} />
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: { flex: 1, gap: 1 },
  accessory: { maxWidth: '45%', flexDirection: 'row', alignItems: 'center', gap: 2 },
  value: { flexShrink: 1, textAlign: 'right' },
});
