import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/palettes';
import { FONT_FAMILIES } from '@/theme/typography';

import { AppText, MaxFontScaleContext } from './AppText';

/** The values are large already, and one that is cut short would mislead. */
const MAX_FONT_SCALE = 1.05;
const THIN_SPACE = '\u2009';

export interface ReadoutContent {
  label: string;
  value: string;
  unit?: string;
  color?: ColorName;
  /** For a value in words, which would not fit at the size of a number. */
  isText?: boolean;
}

interface ReadoutRowProps {
  readouts: readonly ReadoutContent[];
  isCompact?: boolean;
}

export function formatReadout({ label, value, unit = '' }: ReadoutContent): string {
  return `${label} ${value} ${unit}`.trim();
}

/** Captioned values in columns: a large value and a small unit. */
export function ReadoutRow({ readouts, isCompact = false }: ReadoutRowProps) {
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <View style={styles.row}>
        {readouts.map((readout) => (
          <Readout key={readout.label} readout={readout} isCompact={isCompact} />
        ))}
      </View>
    </MaxFontScaleContext>
  );
}

/** A compact readout carries its unit in the caption, which keeps its column narrow. */
function Readout({ readout, isCompact }: { readout: ReadoutContent; isCompact: boolean }) {
  const { label, value, unit, color, isText } = readout;
  const unitText = Boolean(unit) && (
    <AppText
      variant="caption"
      color="secondaryText"
      style={[styles.unit, !isCompact && styles.valueUnit]}
    >
      {THIN_SPACE + unit}
    </AppText>
  );
  return (
    <View
      accessible
      aria-label={formatReadout(readout)}
      style={isCompact ? styles.compactColumn : styles.column}
    >
      <AppText variant="caption" color="secondaryText" numberOfLines={1}>
        {label}
        {isCompact && unitText}
      </AppText>
      <AppText
        variant="value"
        color={color}
        numberOfLines={1}

        style={[isText && styles.textValue, isCompact && styles.compactValue]}
      >
        {value}
        {!isCompact && unitText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  compactColumn: { flexGrow: 1, flexShrink: 1 },
  textValue: { fontSize: 15 },
  compactValue: { fontSize: 15, lineHeight: 20 },
  unit: {
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 11,
    letterSpacing: 0,
    textTransform: 'none',
  },
  // On a phone, a line height on nested text would apply to the whole line.
  valueUnit: { fontSize: 12, lineHeight: undefined },
});
