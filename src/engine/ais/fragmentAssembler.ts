import { setNewestEntry } from '../boundedMap';
import type { FragmentHeader } from '../nmea/types';

const GROUP_TIMEOUT_MS = 5000;
const MAX_GROUP_COUNT = 200;

interface FragmentGroup {
  payloads: string[];
  startedAtMs: number;
}

interface FragmentAssembler {
  /** Returns the whole payload once this fragment completes its message, and null until then. */
  addFragment(header: FragmentHeader, payload: string, nowMs: number): string | null;
}

/**
 * Joins fragments strictly in order. A fragment that does not continue its group discards the
 * group: two messages then share one sequence id, and their fragments cannot be told apart.
 */
export function createFragmentAssembler(): FragmentAssembler {
  const groups = new Map<string, FragmentGroup>();

  function addFragment(header: FragmentHeader, payload: string, nowMs: number): string | null {
    const { groupKey, fragmentCount, fragmentNumber } = header;
    let group = groups.get(groupKey);
    if (group === undefined || nowMs - group.startedAtMs >= GROUP_TIMEOUT_MS) {
      group = { payloads: [], startedAtMs: nowMs };
    }
    const isDuplicate = group.payloads[fragmentNumber - 1] === payload;
    if (isDuplicate) return null;

    groups.delete(groupKey);
    if (fragmentNumber !== group.payloads.length + 1) return null;
    group.payloads.push(payload);
    if (fragmentNumber === fragmentCount) return group.payloads.join('');

    setNewestEntry(groups, groupKey, group, MAX_GROUP_COUNT);
    return null;
  }

  return { addFragment };
}
