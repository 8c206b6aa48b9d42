import { memo } from 'react';
import { View } from 'react-native';

import { formatBearingTicks, listBearingsDeg } from '@/engine/radar/ringPaths';
import { createPolarPoint } from '@/engine/radar/viewport';
import { normalizeSignedDegrees } from '@/engine/geo/angle';
import { padNumber } from '@/i18n/format/text';
import { strings } from '@/i18n/strings';

import { AppText } from '../controls/AppText';
import { PLOT_LAYER_STYLE, PlotCanvas, PlotPath } from './PlotCanvas';
import { PATH_STYLES } from './plotStyles';

/** The room outside the outer ring for the bearing labels. */
export const BEARING_SCALE_MARGIN_PT = 19;
const LABEL_OFFSET_PT = 11.5;
const LABEL_INTERVAL_DEG = 30;

interface BearingScaleProps {
  sizePt: number;
  radiusPt: number;
  upDirectionDeg: number;
  sectorArcs: string;
}

/** Turns by a view transform, so a change of heading redraws nothing. */
export const BearingScale = memo(function BearingScale({
  sizePt,
  radiusPt,
  upDirectionDeg,
  sectorArcs,
}: BearingScaleProps) {
  return (
    <>
      <View
        testID="bearing-scale"
        style={[PLOT_LAYER_STYLE, { transform: [{ rotate: `${-upDirectionDeg}deg` }] }]}
      >
        <BearingTicks radiusPt={radiusPt} sizePt={sizePt} />
        {sectorArcs !== '' && (
          <PlotCanvas sizePt={sizePt}>
            <PlotPath testID="danger-sectors" data={sectorArcs} {...PATH_STYLES.dangerSector} />
          </PlotCanvas>
        )}
      </View>
      {listBearingsDeg(LABEL_INTERVAL_DEG).map((bearingDeg) => (
        <BearingLabel
          key={bearingDeg}
          bearingDeg={bearingDeg}
          angleDeg={bearingDeg - upDirectionDeg}
          radiusPt={radiusPt}
        />
      ))}
    </>
  );
});

const BearingTicks = memo(function BearingTicks({
  radiusPt,
  sizePt,
}: {
  radiusPt: number;
  sizePt: number;
}) {
  return (
    <PlotCanvas sizePt={sizePt}>
      <PlotPath
        data={formatBearingTicks(radiusPt, 5, 2) + formatBearingTicks(radiusPt, 10, 5)}
        color="rangeRing"
        widthPt={1}
      />
      <PlotPath
        data={formatBearingTicks(radiusPt, LABEL_INTERVAL_DEG, 9)}
        color="secondaryText"
        widthPt={1.2}
      />
    </PlotCanvas>
  );
});

function BearingLabel({
  bearingDeg,
  angleDeg,
  radiusPt,
}: {
  bearingDeg: number;
  angleDeg: number;
  radiusPt: number;
}) {
  const cardinalLetter = strings.radar.cardinalLetters[bearingDeg];
  const { x, y } = createPolarPoint(angleDeg, radiusPt + LABEL_OFFSET_PT);
  // Numbers follow the ring, flipped in its lower half so that none is upside down.
  const tangentDeg = Math.abs(normalizeSignedDegrees(angleDeg)) > 90 ? angleDeg + 180 : angleDeg;
  const rotationDeg = cardinalLetter ? 0 : tangentDeg;
  return (
    <AppText
      variant={cardinalLetter ? 'label' : 'footnote'}
      color={bearingDeg === 0 ? 'brand' : 'secondaryText'}
      style={{
        position: 'absolute',
        transform: [{ translateX: x }, { translateY: y }, { rotate: `${rotationDeg}deg` }],
      }}
    >
      {cardinalLetter ?? padNumber(bearingDeg, 3)}
    </AppText>
  );
}
