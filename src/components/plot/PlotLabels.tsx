import { StyleSheet } from 'react-native';

import { getRingLabelBox, type LabelBox } from '@/engine/radar/labelBoxes';
import { listLabelledRingRatios, type TargetLabel } from '@/engine/radar/labelLayout';
import { getSymbolTone } from '@/engine/radar/targetAppearance';
import { createRangeQuantity, type Units } from '@/i18n/format/quantities';
import type { Palette } from '@/theme/palettes';
import { useStyles } from '@/theme/ThemeContext';

import { AppText, type AppTextProps } from '../controls/AppText';

interface RingLabelsProps {
  radiusPt: number;
  rangeNm: number;
  units: Units;
  targetLabels: readonly TargetLabel[];
}

export function RingLabels({ radiusPt, rangeNm, units, targetLabels }: RingLabelsProps) {
  return listLabelledRingRatios(targetLabels, radiusPt).map((ratio) => (
    <PlotLabel
      key={ratio}
      box={getRingLabelBox(radiusPt * ratio)}
      variant="footnote"
      color="secondaryText"
    >
      {createRangeQuantity(rangeNm * ratio, units).value}
    </PlotLabel>
  ));
}

export function TargetLabels({
  labels,
  isConnectionDown,
}: {
  labels: readonly TargetLabel[];
  isConnectionDown: boolean;
}) {
  const styles = useStyles(createStyles);
  return labels.map(({ target, text, box }) => (
    <PlotLabel
      key={target.mmsi}
      box={box}
      variant="plotLabel"
      color={getSymbolTone(target, isConnectionDown) === 'danger' ? 'alarm' : 'secondaryText'}
      style={styles.targetLabel}
    >
      {text}
    </PlotLabel>
  ));
}

function PlotLabel({ box, style, ...textProps }: AppTextProps & { box: LabelBox }) {
  const transform = [{ translateX: box.x }, { translateY: box.y }];
  return (
    <AppText
      numberOfLines={1}
      style={[{ position: 'absolute', transform }, style]}
      {...textProps}
    />
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    // Translucent, so that the text is readable over vectors but hides no symbol completely.
    targetLabel: { borderRadius: 3, backgroundColor: `${palette.radarBackground}b3` },
  });
