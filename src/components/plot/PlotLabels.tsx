import { StyleSheet } from 'react-native';

import { getRingLabelBox, type LabelBox } from '@/engine/radar/labelBoxes';
import type { TargetLabel } from '@/engine/radar/labelLayout';
import { getSymbolTone } from '@/engine/radar/targetAppearance';
import { createRangeQuantity, type Units } from '@/i18n/format/quantities';
import type { Palette } from '@/theme/palettes';
import { useStyles } from '@/theme/ThemeContext';

import { AppText, type AppTextProps } from '../controls/AppText';
import { createTranslucentColor } from './plotStyles';

interface RingLabelsProps {
  radiusPt: number;
  rangeNm: number;
  units: Units;
  ringRatios: readonly number[];
}

export function RingLabels({ radiusPt, rangeNm, units, ringRatios }: RingLabelsProps) {
  return ringRatios.map((ratio) => (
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
  return labels.map(({ target, text, box }) => (
    <PlotLabel
      key={target.mmsi}
      box={box}
      variant="plotLabel"
      color={getSymbolTone(target, isConnectionDown) === 'danger' ? 'alarm' : 'secondaryText'}
    >
      {text}
    </PlotLabel>
  ));
}

function PlotLabel({ box, ...textProps }: AppTextProps & { box: LabelBox }) {
  const styles = useStyles(createStyles);
  const transform = [{ translateX: box.x }, { translateY: box.y }];
  return <AppText numberOfLines={1} style={[styles.label, { transform }]} {...textProps} />;
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    label: {
      position: 'absolute',
      borderRadius: 3,
      backgroundColor: createTranslucentColor(palette.radarBackground),
    },
  });
