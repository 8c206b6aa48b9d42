import { formatMove } from '@/engine/radar/pathData';
import { getSymbolPath } from '@/engine/radar/symbolPaths';
import { getSymbolShape, type SymbolName } from '@/engine/radar/symbolShapes';
import { CENTER_POINT } from '@/engine/radar/viewport';
import type { ColorName } from '@/theme/palettes';

import { PlotPath } from './PlotCanvas';
import { PATH_STYLES } from './plotStyles';

/** One upright symbol in the centre of a `PlotCanvas`. */
export function SymbolPath({ name, color }: { name: SymbolName; color: ColorName }) {
  const data = formatMove(CENTER_POINT) + getSymbolPath(name, 0, 'regular');
  if (getSymbolShape(name).isFilled) {
    return <PlotPath data={data} color={color} fill={color} {...PATH_STYLES.filledSymbol} />;
  }
  return <PlotPath data={data} color={color} {...PATH_STYLES.outlinedSymbol} />;
}
