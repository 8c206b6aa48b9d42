import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { convertToPathUnits } from '@/engine/radar/pathData';
import type { ColorName } from '@/theme/palettes';
import { usePalette } from '@/theme/ThemeContext';

interface PlotCanvasProps {
  sizePt: number;
  scale?: number;
  children: ReactNode;
}

/** A square drawing with its origin in the centre, laid over the centre of a centring parent. */
export function PlotCanvas({ sizePt, scale = 1, children }: PlotCanvasProps) {
  const extent = convertToPathUnits(sizePt / scale);
  return (
    <Svg
      width={sizePt}
      height={sizePt}
      viewBox={`${-extent / 2} ${-extent / 2} ${extent} ${extent}`}
      style={styles.canvas}
    >
      {children}
    </Svg>
  );
}

interface PlotPathProps {
  data: string;
  color: ColorName;
  widthPt: number;
  fill?: ColorName;
  fillOpacity?: number;
  strokeOpacity?: number;
  dashesPt?: readonly number[];
  testID?: string;
}

export function PlotPath({ data, color, widthPt, fill, dashesPt, ...pathProps }: PlotPathProps) {
  const palette = usePalette();
  if (data === '') return null;
  return (
    <Path
      d={data}
      stroke={palette[color]}
      strokeWidth={convertToPathUnits(widthPt)}
      strokeDasharray={dashesPt?.map(convertToPathUnits)}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill={fill ? palette[fill] : 'none'}
      {...pathProps}
    />
  );
}

/** Fills its parent and centres its children, so that they share the plot's origin. */
export const PLOT_LAYER_STYLE = {
  position: 'absolute',
  inset: 0,
  alignItems: 'center',
  justifyContent: 'center',
  pointerEvents: 'none',
} as const;

const styles = StyleSheet.create({ canvas: { position: 'absolute', pointerEvents: 'none' } });
