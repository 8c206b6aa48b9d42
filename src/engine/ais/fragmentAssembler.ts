import { setNewestEntry } from '../boundedMap';
import type { AisSentence } from '../nmea/types';

const GROUP_TIMEOUT_MS = 5000;
const MAX_GROUP_COUNT = 200;

interface FragmentGroup {
  payloads: string[];
  startedAtMs: number;
}

export interface FragmentAssembler {
  /** Returns the whole payload once `sentence` completes its message, and null until then. */
  addFragment(sentence: AisSentence, nowMs: number): string | null;
}

/**
 * Joins fragments strictly in order. A fragment that does not continue its group discards the
 * group: two messages then share one sequence id, and their fragments cannot be told apart.
 */
export function createFragmentAssembler(): FragmentAssembler {
  const groups = new Map<string, FragmentGroup>();

  function addFragment(sentence: AisSentence, nowMs: number): string | null {
    const { fragmentCount, fragmentNumber, payload } = sentence;
    if (fragmentCount === 1) return fragmentNumber === 1 ? payload : null;

    const key = `${sentence.address},${sentence.channel},${sentence.sequenceId},${fragmentCount}`;
    let group = groups.get(key);
    if (group === undefined || nowMs - group.startedAtMs >= GROUP_TIMEOUT_MS) {
      group = { payloads: [], startedAtMs: nowMs };
    }
    const isDuplicate = group.payloads[fragmentNumber - 1] === payload;
    if (isDuplicate) return null;

    groups.delete(key);
    if (fragmentNumber !== group.payloads.length + 1) return null;
    group.payloads.push(payload);
    if (fragmentNumber === fragmentCount) return group.payloads.join('');

    setNewestEntry(groups, key, group, MAX_GROUP_COUNT);
    return null;
  }

  return { addFragment };
}
