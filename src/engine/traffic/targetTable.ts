import { LONG_RANGE_TYPE, type PositionMessage, type StaticData } from '../ais/types';
import { setNewestEntry } from '../boundedMap';
import { computeVelocityKn } from '../geo/motion';
import { hasUsablePosition } from '../geo/projection';
import { ZERO_VECTOR, type Vector } from '../geo/vector';
import { EMPTY_STATIC_DATA, mergeStaticData } from './staticData';
import { getTargetKind, isFixedStation } from './targetKind';
import { extendTrail } from './trail';
import type { Target } from './types';

const MAX_STATIC_DATA_COUNT = 5000;

/** What was received from one station. Nothing in it depends on own ship or the present time. */
export interface TargetRecord extends Pick<
  Target,
  'mmsi' | 'kind' | 'report' | 'lastSeen' | 'trail'
> {
  staticData: StaticData;
  readonly velocityKn: Vector | null;
  readonly isPrecise: boolean;
}

interface TargetTable {
  /** Ordered by the last position report, oldest first. */
  readonly records: ReadonlyMap<number, TargetRecord>;
  applyStaticData(mmsi: number, update: Partial<StaticData>): void;
  applyPosition(message: PositionMessage, staleAgeMs: number, nowMs: number): void;
  getStaticData(mmsi: number): StaticData;
  removeRecord(mmsi: number): void;
  /** Removes a station that is still transmitting, and keeps its static data for its return. */
  evictRecord(target: Target): void;
}

export function createTargetTable(): TargetTable {
  const records = new Map<number, TargetRecord>();
  // For stations without a record: those with no position yet, and those over the target limit.
  const staticDataCache = new Map<number, StaticData>();

  function getStaticData(mmsi: number): StaticData {
    return records.get(mmsi)?.staticData ?? staticDataCache.get(mmsi) ?? EMPTY_STATIC_DATA;
  }

  function takeCachedStaticData(mmsi: number): StaticData {
    const staticData = staticDataCache.get(mmsi) ?? EMPTY_STATIC_DATA;
    staticDataCache.delete(mmsi);
    return staticData;
  }

  function applyStaticData(mmsi: number, update: Partial<StaticData>): void {
    const staticData = mergeStaticData(getStaticData(mmsi), update);
    const record = records.get(mmsi);
    if (record !== undefined) record.staticData = staticData;
    else setNewestEntry(staticDataCache, mmsi, staticData, MAX_STATIC_DATA_COUNT);
  }

  function applyPosition(message: PositionMessage, staleAgeMs: number, nowMs: number): void {
    const { mmsi, report } = message;
    if (!hasUsablePosition(report)) return;

    const previous = records.get(mmsi);
    const isPrecise = message.type !== LONG_RANGE_TYPE;
    if (!isPrecise && previous?.isPrecise && nowMs - previous.lastSeen < staleAgeMs) return;

    const kind = getTargetKind(message, previous?.kind);
    const record: TargetRecord = {
      mmsi,
      kind,
      report,
      lastSeen: nowMs,
      trail: extendTrail(previous?.trail ?? [], report, nowMs),
      staticData: previous?.staticData ?? takeCachedStaticData(mmsi),
      velocityKn: isFixedStation(kind) ? ZERO_VECTOR : computeVelocityKn(report),
      isPrecise,
    };
    records.delete(mmsi);
    records.set(mmsi, record);
  }

  function removeRecord(mmsi: number): void {
    records.delete(mmsi);
  }

  function evictRecord({ mmsi, staticData }: Target): void {
    records.delete(mmsi);
    if (staticData === EMPTY_STATIC_DATA) return;
    setNewestEntry(staticDataCache, mmsi, staticData, MAX_STATIC_DATA_COUNT);
  }

  return { records, applyStaticData, applyPosition, getStaticData, removeRecord, evictRecord };
}
