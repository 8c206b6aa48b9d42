import { createAisDecoder } from '../ais/aisDecoder';
import type { AisMessage, SafetyTextMessage } from '../ais/types';
import type { AisSentence, Sentence } from '../nmea/types';
import { createOwnShipTracker } from '../ownShip/ownShipTracker';
import type { Reading } from '../ownShip/reading';
import { createBeaconRegistry } from './beaconRegistry';
import { deriveTarget, type TrafficContext } from './deriveTarget';
import { getRemovalAgeMs, getStaleAgeMs } from './staleness';
import { MAX_TARGET_COUNT, selectExcessTargets } from './targetLimit';
import { createTargetTable } from './targetTable';
import { createTrafficSnapshot } from './trafficSnapshot';
import type { Fix, SourceType, Target, TrafficSettings, TrafficSnapshot } from './types';

/**
 * Choosing what to drop needs the CPA of every target, so it is done in batches: at each snapshot,
 * and when a burst between two snapshots reaches this size.
 */
const MAX_PENDING_RECORD_COUNT = 5 * MAX_TARGET_COUNT;

interface TrafficTrackerOptions {
  sourceType: SourceType;
  settings: TrafficSettings;
  magneticModelDate: Date;
  /** Keeps the manual position from taking over when the user reconnects after a GPS failure. */
  previousFix?: Reading<Fix> | null;
  onSafetyMessage(message: SafetyTextMessage, sourceName: string | null): void;
}

/** Everything known from one source: own ship, targets and beacons. */
interface TrafficTracker {
  applySentence(sentence: Sentence, nowMs: number): void;
  applySettings(settings: TrafficSettings, nowMs: number): void;
  /** Null forgets the phone's fix. */
  applyPhoneFix(fix: Fix | null, nowMs: number): void;
  /** The selected target is never dropped at the target limit. */
  setSelectedMmsi(mmsi: number | null): void;
  dismissBeacon(mmsi: number): void;
  getLastLiveFix(): Reading<Fix> | null;
  createSnapshot(nowMs: number): TrafficSnapshot;
}

export function createTrafficTracker(options: TrafficTrackerOptions): TrafficTracker {
  const decoder = createAisDecoder();
  const ownShipTracker = createOwnShipTracker(
    options.magneticModelDate,
    options.previousFix ?? null,
  );
  const table = createTargetTable();
  const beacons = createBeaconRegistry();
  // A feed relays the VDO and RMC of other stations.
  const isOnboard = options.sourceType === 'device';
  let settings = options.settings;
  let selectedMmsi: number | null = null;
  ownShipTracker.applySettings(settings, -Infinity);

  function applyAisSentence(sentence: AisSentence, nowMs: number): void {
    const message = decoder.decodeSentence(sentence, nowMs);
    if (message === null) return;
    if (isOnboard && sentence.sentenceType === 'VDO') {
      ownShipTracker.applyVdoMessage(message, nowMs);
    } else if (message.mmsi !== ownShipTracker.getMmsi()) {
      applyStationMessage(message, nowMs);
    }
  }

  function applyStationMessage(message: AisMessage, nowMs: number): void {
    beacons.applyMessage(message, nowMs);
    if (message.kind === 'safety') {
      options.onSafetyMessage(message, table.getStaticData(message.mmsi).name);
      return;
    }
    if (message.mmsi === 0) return;

    if (message.staticData !== null) table.applyStaticData(message.mmsi, message.staticData);
    if (message.kind === 'position') table.applyPosition(message, getStaleAgeMs(settings), nowMs);
    if (table.records.size >= MAX_PENDING_RECORD_COUNT) pruneTargets(createContext(nowMs));
  }

  function createContext(nowMs: number): TrafficContext {
    return { nowMs, ownShip: ownShipTracker.getOwnShip(nowMs), settings, beacons };
  }

  /** Removes own ship, expired targets and those over the limit. Returns the targets that remain. */
  function pruneTargets(context: TrafficContext): Target[] {
    const removalTimeMs = context.nowMs - getRemovalAgeMs(settings);
    const targets: Target[] = [];
    table.records.forEach((record, mmsi) => {
      const isExpired = record.lastSeen <= removalTimeMs && !beacons.isActive(mmsi);
      if (isExpired || mmsi === context.ownShip.mmsi) table.removeRecord(mmsi);
      else targets.push(deriveTarget(record, context));
    });

    const excessTargets = selectExcessTargets(targets, selectedMmsi);
    if (excessTargets.length === 0) return targets;
    excessTargets.forEach(table.evictRecord);
    return targets.filter(({ mmsi }) => table.records.has(mmsi));
  }

  return {
    applySentence(sentence, nowMs) {
      if (sentence.kind === 'ais') {
        applyAisSentence(sentence, nowMs);
      } else if (isOnboard && sentence.kind !== 'unsupported') {
        ownShipTracker.applySentence(sentence, nowMs);
      }
    },
    applySettings(nextSettings, nowMs) {
      settings = nextSettings;
      ownShipTracker.applySettings(settings, nowMs);
    },
    applyPhoneFix: ownShipTracker.applyPhoneFix,
    getLastLiveFix: ownShipTracker.getLastLiveFix,
    setSelectedMmsi(mmsi) {
      selectedMmsi = mmsi;
    },
    dismissBeacon(mmsi) {
      beacons.removeBeacon(mmsi);
      table.removeRecord(mmsi);
    },
    createSnapshot(nowMs) {
      const context = createContext(nowMs);
      beacons.removeTestBeaconsBefore(nowMs - getStaleAgeMs(settings));
      return createTrafficSnapshot(pruneTargets(context), options.sourceType, context);
    },
  };
}
