import { memo } from 'react';

import { formatCircle } from '@/engine/radar/pathData';
import { formatInnerRings } from '@/engine/radar/ringPaths';
import { CENTER_POINT } from '@/engine/radar/viewport';

import { PlotCanvas, PlotPath } from './PlotCanvas';

const OUTER_RING_WIDTH_PT = 1.5;

interface RangeRingsProps {
  radiusPt: number;
  /** Keeps the rings from crossing out a message on the plot. */
  isFaded: boolean;
}

/** A drawing of its own, because Android redraws a whole drawing when any part of it changes. */
export const RangeRings = memo(function RangeRings({ radiusPt, isFaded }: RangeRingsProps) {
  return (
    <PlotCanvas sizePt={2 * (radiusPt + OUTER_RING_WIDTH_PT)}>
      <PlotPath
        data={formatCircle(CENTER_POINT, radiusPt)}
        color="rangeRing"
        fill="radarBackground"
        widthPt={OUTER_RING_WIDTH_PT}
      />
      <PlotPath
        data={formatInnerRings(radiusPt)}
        color="rangeRing"
        widthPt={1}
        strokeOpacity={isFaded ? 0.3 : 1}
      />
    </PlotCanvas>
  );
});
