import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';

import type { StaticData } from '@/engine/ais/types';
import { createHullOutline, type HullSize } from '@/engine/radar/hullOutline';
import { rotatePoint } from '@/engine/radar/viewport';
import { formatMetres } from '@/i18n/format/quantities';
import { strings } from '@/i18n/strings';
import { usePalette } from '@/theme/ThemeContext';

import { AppText } from '../controls/AppText';

const MAX_LENGTH_PT = 250;
const MAX_BEAM_PT = 80;
const MARGIN_PT = 6;

/** The hull to scale with its bow to the right, and a dot at the GPS antenna. */
export function HullDiagram({
  staticData,
  hullSize,
}: {
  staticData: StaticData;
  hullSize: HullSize;
}) {
  const palette = usePalette();
  const { lengthM, beamM } = hullSize;
  const pointsPerMetre = Math.min(MAX_LENGTH_PT / lengthM, MAX_BEAM_PT / beamM);
  const corners = createHullOutline(staticData, pointsPerMetre).map((corner) =>
    rotatePoint(corner, 90),
  );
  const left = Math.min(...corners.map(({ x }) => x)) - MARGIN_PT;
  const top = Math.min(...corners.map(({ y }) => y)) - MARGIN_PT;
  const width = lengthM * pointsPerMetre + 2 * MARGIN_PT;
  const height = beamM * pointsPerMetre + 2 * MARGIN_PT;

  return (
    <View accessible role="img" aria-label={strings.targetDetail.hullLabel} style={styles.diagram}>
      <Svg width={width} height={height} viewBox={`${left} ${top} ${width} ${height}`}>
        <Polygon
          points={corners.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill={palette.brandTint}
          stroke={palette.brand}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        <Circle r={3.5} fill={palette.primaryText} />
      </Svg>
      <AppText variant="hint" color="secondaryText">
        {`${formatMetres(lengthM)} × ${formatMetres(beamM)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { paddingVertical: 16, alignItems: 'center', gap: 4 },
});
