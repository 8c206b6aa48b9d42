import { magvar } from 'magvar';

import { normalizeDegrees } from '../geo/angle';
import type { Position } from '../geo/projection';
import type { HeadingSentence } from '../nmea/types';
import { getFreshReading, type Reading } from './reading';

const MAX_HEADING_AGE_MS = 30_000;

type HeadingSource = HeadingSentence['sentenceType'] | 'VDO';

interface Heading {
  /** Corrected for deviation. */
  headingDeg: number;
  /** 0 for a true heading, and null for a magnetic one whose sentence gave no variation. */
  variationDeg: number | null;
}

interface HeadingTracker {
  applySentence(sentence: HeadingSentence, nowMs: number): void;
  applyVdoHeading(headingDeg: number, nowMs: number): void;
  applyRmcVariation(variationDeg: number): void;
  /** `position` is needed only when the variation has to come from the magnetic model. */
  getTrueHeading(position: Position | null, nowMs: number): Reading<number> | null;
}

export function createHeadingTracker(magneticModelDate: Date): HeadingTracker {
  const readings: Record<HeadingSource, Reading<Heading> | null> = {
    HDT: null,
    HDG: null,
    HDM: null,
    VDO: null,
  };
  let rmcVariationDeg: number | null = null;

  function computeModelVariationDeg(position: Position | null): number | null {
    return position === null ? null : magvar(position.lat, position.lon, 0, magneticModelDate);
  }

  return {
    applySentence({ sentenceType, headingDeg, deviationDeg, variationDeg }, nowMs) {
      if (headingDeg === null) return;
      const value = {
        headingDeg: headingDeg + (deviationDeg ?? 0),
        variationDeg: sentenceType === 'HDT' ? 0 : variationDeg,
      };
      readings[sentenceType] = { value, timeMs: nowMs };
    },

    applyVdoHeading(headingDeg, nowMs) {
      readings.VDO = { value: { headingDeg, variationDeg: 0 }, timeMs: nowMs };
    },

    applyRmcVariation(variationDeg) {
      rmcVariationDeg = variationDeg;
    },

    getTrueHeading(position, nowMs) {
      for (const candidate of [readings.HDT, readings.HDG, readings.HDM, readings.VDO]) {
        const reading = getFreshReading(candidate, MAX_HEADING_AGE_MS, nowMs);
        if (reading === null) continue;
        const variationDeg =
          reading.value.variationDeg ?? rmcVariationDeg ?? computeModelVariationDeg(position);
        if (variationDeg === null) continue;
        const trueHeadingDeg = normalizeDegrees(reading.value.headingDeg + variationDeg);
        return { value: trueHeadingDeg, timeMs: reading.timeMs };
      }
      return null;
    },
  };
}
