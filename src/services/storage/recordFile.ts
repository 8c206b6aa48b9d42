import type { z } from 'zod';

import type { KeyValueStorage } from '../types';
import { decodeRecords, encodeRecords } from './recordFormat';

export type LoadProblem = 'readFailed' | 'damaged' | 'newerVersion';

interface LoadResult<StoredRecord> {
  records: StoredRecord[];
  problem: LoadProblem | null;
}

interface RecordFile<StoredRecord> {
  loadRecords(): Promise<LoadResult<StoredRecord>>;
  /** Resolves to false when the write failed, or would have destroyed data that was not read. */
  saveRecords(records: readonly StoredRecord[]): Promise<boolean>;
}

/** A validated list of records under one storage key. */
export function createRecordFile<StoredRecord>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<StoredRecord>,
): RecordFile<StoredRecord> {
  let isWritable = false;

  async function writeText(destinationKey: string, text: string): Promise<boolean> {
    try {
      await storage.setItem(destinationKey, text);
      return true;
    } catch {
      return false;
    }
  }

  async function saveRecords(records: readonly StoredRecord[]): Promise<boolean> {
    return isWritable && writeText(key, encodeRecords(records));
  }

  async function loadRecords(): Promise<LoadResult<StoredRecord>> {
    let text: string;
    try {
      text = (await storage.getItem(key)) ?? encodeRecords([]);
    } catch {
      return { records: [], problem: 'readFailed' };
    }

    const result = decodeRecords(text, schema);
    isWritable = result.problem === null;
    if (result.problem === 'damaged') {
      isWritable = await writeText(`${key}.damaged.${Date.now()}`, text);
      await saveRecords(result.records);
    }
    return result;
  }

  return { loadRecords, saveRecords };
}
