import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/palettes';
import { usePalette } from '@/theme/ThemeContext';

import { Row } from './Row';
import { IconTile } from './Tile';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  hintColor?: ColorName;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** Draws its own switch, because the system's has white parts that the night theme cannot tint. */
export function SwitchRow({ icon, isOn, onChange, ...textProps }: SwitchRowProps) {
  const palette = usePalette();
  const trackStyle = isOn
    ? ({
        alignItems: 'flex-end',
        backgroundColor: palette.brand,
        borderColor: palette.brand,
      } as const)
    : { backgroundColor: palette.controlBackground, borderColor: palette.staleSymbol };
  return (
    <Touchable
      role="switch"
      label={textProps.title}
      accessibilityHint={textProps.hint}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <Row tile={<IconTile icon={icon} />} {...textProps}>
        <View style={[styles.track, trackStyle]}>
          <View
            style={[
              styles.thumb,
              { backgroundColor: isOn ? palette.switchThumb : palette.staleSymbol },
              !isOn && styles.offThumb,
            ]}
          />
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 2, borderRadius: 15, borderWidth: 1 },
  thumb: { width: 24, height: 24, borderRadius: 12 },
  offThumb: { transform: [{ scale: 0.75 }] },
});
