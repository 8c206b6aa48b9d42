import { memo } from 'react';

import type { RadarScene } from '@/engine/radar/radarScene';
import type { TrafficBatch } from '@/engine/radar/trafficBatches';
import type { ColorName } from '@/theme/palettes';
import { SYMBOL_COLORS } from '@/theme/tones';

import { EncounterMarks } from './EncounterMarks';
import { PlotCanvas, PlotPath } from './PlotCanvas';
import { PATH_STYLES } from './plotStyles';

const DIMMED_SYMBOL_STYLE = { widthPt: 0.8, strokeOpacity: 0.75, fillOpacity: 0.22 };
const DIMMED_DANGER_STYLE = { widthPt: 1, strokeOpacity: 0.7, fillOpacity: 0.6 };
const DIMMED_LINE_STYLE = { widthPt: 0.7, strokeOpacity: 0.38 };

interface TrafficDrawingProps {
  scene: RadarScene;
  ownShipColor: ColorName;
  encounterColor: ColorName;
}

/** Draws any number of targets with one path per style. */
export const TrafficDrawing = memo(function TrafficDrawing({
  scene,
  ownShipColor,
  encounterColor,
}: TrafficDrawingProps) {
  const { ownShip } = scene;
  return (
    <PlotCanvas sizePt={2 * scene.viewport.radiusPt}>
      <PlotPath data={scene.guardZone} {...PATH_STYLES.guardZone} />
      {ownShip && (
        <PlotPath
          data={ownShip.headingLine}
          color="secondaryText"
          widthPt={0.7}
          strokeOpacity={0.7}
        />
      )}
      {scene.dimmedBatches.map((batch) => (
        <BatchPaths key={batch.tone} batch={batch} />
      ))}
      <PlotPath data={scene.dangerRings} {...PATH_STYLES.dangerRing} fillOpacity={0.8} />
      {scene.prominentBatches.map((batch) => (
        <BatchPaths key={batch.tone} batch={batch} />
      ))}
      <EncounterMarks paths={scene.encounter} color={encounterColor} />
      <PlotPath data={scene.pointers} color="alarm" fill="alarm" {...PATH_STYLES.filledSymbol} />
      <PlotPath data={scene.selection} color="primaryText" widthPt={2} />
      {ownShip && (
        <>
          <PlotPath data={ownShip.symbol} color="radarBackground" widthPt={5} />
          <PlotPath data={ownShip.vector} color={ownShipColor} widthPt={1.8} />
          <PlotPath
            data={ownShip.symbol}
            color={ownShipColor}
            fill={ownShipColor}
            {...PATH_STYLES.filledSymbol}
          />
        </>
      )}
    </PlotCanvas>
  );
});

function BatchPaths({ batch }: { batch: TrafficBatch }) {
  const { tone, isDimmed } = batch;
  const color = SYMBOL_COLORS[tone];
  const dimmedStyle = tone === 'danger' ? DIMMED_DANGER_STYLE : DIMMED_SYMBOL_STYLE;
  const dimming = isDimmed ? dimmedStyle : null;
  return (
    <>
      <PlotPath data={batch.trails} color={color} {...PATH_STYLES.trail} />
      <PlotPath
        data={batch.hulls}
        color={color}
        fill={color}
        widthPt={1}
        {...dimming}
        fillOpacity={0.18}
      />
      <PlotPath
        data={batch.vectors}
        color={color}
        {...(isDimmed ? DIMMED_LINE_STYLE : PATH_STYLES.vector)}
      />
      <PlotPath
        data={batch.headingLines}
        color={color}
        {...(isDimmed ? DIMMED_LINE_STYLE : PATH_STYLES.headingLine)}
      />
      <PlotPath
        testID={`${tone}-outlined-symbols`}
        data={batch.outlinedSymbols}
        color={color}
        {...PATH_STYLES.outlinedSymbol}
        {...dimming}
      />
      <PlotPath
        testID={`${tone}-filled-symbols`}
        data={batch.filledSymbols}
        color={color}
        fill={color}
        {...PATH_STYLES.filledSymbol}
        {...dimming}
      />
    </>
  );
}
