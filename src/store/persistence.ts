import type { KeyValueStorage } from '@/services/types';

import type { AppStores } from './appStores';
import { safetyMessageSchema } from './messagesStore';
import { createPersistedCollection, type PersistedCollection } from './persistedCollection';
import { profileSchema } from './profileSchema';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from './settingsSchema';

const BATCH_INTERVAL_MS = 5000;

export interface Persistence {
  loadStores(): Promise<void>;
  saveChanges(): Promise<void>;
  /** Writes received messages in batches, and retries failed writes. */
  saveChangesIfDue(nowMs: number): void;
}

export function createPersistence(stores: AppStores, storage: KeyValueStorage): Persistence {
  const collections = createCollections(stores, storage);
  let lastBatchAtMs = 0;

  async function loadStores(): Promise<void> {
    const results = await Promise.all(
      collections.map(async ({ name, loadCollection }) => {
        const problem = await loadCollection();
        return problem === null ? [] : [{ collectionName: name, problem }];
      }),
    );
    stores.storage.setState({ isLoaded: true, loadProblems: results.flat() });
  }

  async function saveChanges(): Promise<void> {
    if (!stores.storage.getState().isLoaded) return;
    const results = await Promise.all(collections.map((collection) => collection.saveChanges()));
    stores.storage.setState({ hasUnsavedChanges: results.includes(false) });
  }

  function saveChangesIfDue(nowMs: number): void {
    if (nowMs - lastBatchAtMs < BATCH_INTERVAL_MS) return;
    lastBatchAtMs = nowMs;
    void saveChanges();
  }

  stores.settings.subscribe(() => void saveChanges());
  stores.profiles.subscribe(() => void saveChanges());
  return { loadStores, saveChanges, saveChangesIfDue };
}

function createCollections(
  { settings, profiles, messages }: AppStores,
  storage: KeyValueStorage,
): PersistedCollection[] {
  return [
    // Each setting is its own record, so one invalid value resets only itself.
    createPersistedCollection<Partial<Settings>>(storage, {
      name: 'settings',
      schema: settingsSchema.partial(),
      store: settings,
      getRecords: () =>
        Object.entries(settings.getState().settings).map(([name, value]) => ({ [name]: value })),
      addLoadedRecords: (records) =>
        settings.setState({ settings: Object.assign({}, DEFAULT_SETTINGS, ...records) }),
    }),
    createPersistedCollection(storage, {
      name: 'profiles',
      schema: profileSchema,
      store: profiles,
      getRecords: () => profiles.getState().profiles,
      addLoadedRecords: (records) => profiles.setState({ profiles: records }),
    }),
    createPersistedCollection(storage, {
      name: 'messages',
      schema: safetyMessageSchema,
      store: messages,
      getRecords: () => messages.getState().messages,
      // Messages can arrive between a failed read and its retry.
      addLoadedRecords: (records) =>
        messages.setState((state) => ({ messages: [...state.messages, ...records] })),
    }),
  ];
}
