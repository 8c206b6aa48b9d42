import type { EncounterPaths } from '@/engine/radar/encounterPaths';
import type { ColorName } from '@/theme/palettes';

import { PlotPath } from './PlotCanvas';

export function EncounterMarks({
  paths,
  color,
}: {
  paths: EncounterPaths | null;
  color: ColorName;
}) {
  if (paths === null) return null;
  return (
    <>
      <PlotPath data={paths.track} color={color} widthPt={1.2} dashesPt={[0.1, 4]} />
      <PlotPath data={paths.separation} color={color} widthPt={1.6} />
      <PlotPath data={paths.markers} color={color} fill="radarBackground" widthPt={1.6} />
    </>
  );
}
