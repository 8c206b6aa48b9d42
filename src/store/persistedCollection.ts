import type { z } from 'zod';

import { createRecordFile, type LoadProblem } from '@/services/storage/recordFile';
import type { KeyValueStorage } from '@/services/types';

import type { CollectionName } from './appStores';

interface CollectionBinding<StoredRecord> {
  name: CollectionName;
  schema: z.ZodType<StoredRecord>;
  store: { getState(): unknown };
  getRecords(): readonly StoredRecord[];
  addLoadedRecords(records: StoredRecord[]): void;
}

export interface PersistedCollection {
  readonly name: CollectionName;
  /** Does not read again once a read has succeeded. */
  loadCollection(): Promise<LoadProblem | null>;
  /** Writes the store if it has changed. Resolves to false when a change remains unsaved. */
  saveChanges(): Promise<boolean>;
}

/** Binds one store to one storage key. */
export function createPersistedCollection<StoredRecord>(
  storage: KeyValueStorage,
  binding: CollectionBinding<StoredRecord>,
): PersistedCollection {
  const file = createRecordFile(storage, `searoom.${binding.name}`, binding.schema);
  let savedState = binding.store.getState();
  let hasLoaded = false;
  let loadProblem: LoadProblem | null = null;
  let lastWrite = Promise.resolve(true);

  async function writeIfChanged(): Promise<boolean> {
    const state = binding.store.getState();
    if (state === savedState) return true;
    const isSaved = await file.saveRecords(binding.getRecords());
    if (isSaved) savedState = state;
    return isSaved;
  }

  return {
    name: binding.name,
    async loadCollection() {
      if (hasLoaded) return loadProblem;
      const { records, problem } = await file.loadRecords();
      if (problem === 'readFailed') return problem;
      hasLoaded = true;
      loadProblem = problem;

      const hasUnsavedChanges = binding.store.getState() !== savedState;
      binding.addLoadedRecords(records);
      if (!hasUnsavedChanges) savedState = binding.store.getState();
      return problem;
    },
    saveChanges() {
      // Chained, so that an older write can never finish after a newer one.
      lastWrite = lastWrite.then(writeIfChanged);
      return lastWrite;
    },
  };
}
