import { LONG_RANGE_TYPE, type AisMessage } from '../ais/types';
import { computeVelocityKn, isUnderWay } from '../geo/motion';
import { advancePosition, hasUsablePosition } from '../geo/projection';
import { ZERO_VECTOR } from '../geo/vector';
import type { FixSentence, HeadingSentence, MotionSentence } from '../nmea/types';
import type { Fix, OwnShip, TrafficSettings } from '../traffic/types';
import { createGpsTracker } from './gpsTracker';
import { createHeadingTracker } from './headingTracker';
import type { Reading } from './reading';
import { findLastLiveFix, selectFix, type FixCandidates } from './selectFix';

interface OwnShipTracker {
  applySettings(settings: TrafficSettings, nowMs: number): void;
  applySentence(sentence: FixSentence | MotionSentence | HeadingSentence, nowMs: number): void;
  applyVdoMessage(message: AisMessage, nowMs: number): void;
  /** Null forgets the phone's fix. */
  applyPhoneFix(fix: Fix | null, nowMs: number): void;
  getMmsi(): number | null;
  getLastLiveFix(): Reading<Fix> | null;
  getOwnShip(nowMs: number): OwnShip;
}

export function createOwnShipTracker(
  magneticModelDate: Date,
  previousFix: Reading<Fix> | null,
): OwnShipTracker {
  const gpsTracker = createGpsTracker();
  const headingTracker = createHeadingTracker(magneticModelDate);
  const candidates: FixCandidates = {
    gps: null,
    vdo: null,
    phone: null,
    previous: previousFix,
    manual: null,
  };
  let configuredMmsi: number | null = null;
  let learnedMmsi: number | null = null;
  let lastUnderWayCog: number | null = null;

  const getMmsi = () => configuredMmsi ?? learnedMmsi;

  return {
    getMmsi,
    getLastLiveFix: () => findLastLiveFix(candidates),

    applySettings({ ownMmsi, manualPosition }, nowMs) {
      configuredMmsi = ownMmsi;
      if (manualPosition === candidates.manual?.value) return;
      candidates.manual = manualPosition && { value: manualPosition, timeMs: nowMs };
    },

    applySentence(sentence, nowMs) {
      if (sentence.kind === 'heading') {
        headingTracker.applySentence(sentence, nowMs);
        return;
      }
      gpsTracker.applySentence(sentence, nowMs);
      candidates.gps = gpsTracker.getLastFix();
      if (sentence.kind === 'fix' && sentence.position !== null && sentence.variationDeg !== null) {
        headingTracker.applyRmcVariation(sentence.variationDeg);
      }
    },

    applyVdoMessage(message, nowMs) {
      if (message.mmsi !== 0) {
        if (configuredMmsi !== null && message.mmsi !== configuredMmsi) return;
        learnedMmsi = message.mmsi;
      }
      if (message.kind !== 'position' || message.type === LONG_RANGE_TYPE) return;

      const { report } = message;
      if (hasUsablePosition(report)) candidates.vdo = { value: report, timeMs: nowMs };
      if (report.heading !== null) headingTracker.applyVdoHeading(report.heading, nowMs);
    },

    applyPhoneFix(fix, nowMs) {
      candidates.phone = fix && { value: fix, timeMs: nowMs };
    },

    getOwnShip(nowMs) {
      const { source, fix, isFixExpired } = selectFix(candidates, nowMs);
      const velocityKn = fix && computeVelocityKn(fix.value);
      const position =
        fix && advancePosition(fix.value, velocityKn ?? ZERO_VECTOR, nowMs - fix.timeMs);
      const heading = headingTracker.getTrueHeading(position, nowMs);
      if (fix !== null && isUnderWay(fix.value)) lastUnderWayCog = fix.value.cog;

      return {
        mmsi: getMmsi(),
        source,
        position,
        sog: fix?.value.sog ?? null,
        cog: fix?.value.cog ?? null,
        lastUnderWayCog,
        heading: heading?.value ?? null,
        velocityKn,
        isFixExpired,
        updatedAt: fix?.timeMs ?? nowMs,
        headingUpdatedAtMs: heading?.timeMs ?? null,
      };
    },
  };
}
