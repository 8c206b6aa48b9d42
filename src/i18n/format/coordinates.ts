import type { Position } from '@/engine/geo/projection';

import { padNumber } from './text';

export const AXES = {
  lat: { maxDeg: 90, degreeDigitCount: 2, positiveLetter: 'N', negativeLetter: 'S' },
  lon: { maxDeg: 180, degreeDigitCount: 3, positiveLetter: 'E', negativeLetter: 'W' },
};

const THOUSANDTHS_PER_DEGREE = 60_000;

/** Degrees and decimal minutes, such as `001° 17.979′ W`. */
export function formatCoordinate(position: Position, axis: keyof Position): string {
  const { degreeDigitCount, positiveLetter, negativeLetter } = AXES[axis];
  // Rounded before the split, so that 59.9996′ carries into the degrees.
  const totalThousandths = Math.round(Math.abs(position[axis]) * THOUSANDTHS_PER_DEGREE);
  const degrees = padNumber(
    Math.floor(totalThousandths / THOUSANDTHS_PER_DEGREE),
    degreeDigitCount,
  );
  const minutes = ((totalThousandths % THOUSANDTHS_PER_DEGREE) / 1000).toFixed(3).padStart(6, '0');
  return `${degrees}° ${minutes}′ ${position[axis] < 0 ? negativeLetter : positiveLetter}`;
}
