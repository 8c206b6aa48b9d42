import { createStore } from 'zustand/vanilla';

import type { ConnectionProfile, SourceEndpoint } from '@/services/connection/types';

export interface ProfileFields extends SourceEndpoint {
  name: string;
}

interface ProfilesState {
  profiles: readonly ConnectionProfile[];
  addProfile(fields: ProfileFields): void;
  updateProfile(id: string, fields: ProfileFields): void;
  deleteProfile(id: string): void;
  /** Null disconnects. */
  setActiveProfile(id: string | null): void;
}

export function createProfilesStore(createId: () => string) {
  return createStore<ProfilesState>((set, get) => ({
    profiles: [],
    addProfile(fields) {
      const profile = {
        ...fields,
        id: createId(),
        isActive: false,
        createdAt: new Date().toISOString(),
      };
      set({ profiles: [...get().profiles, profile] });
    },
    updateProfile(id, fields) {
      set({
        profiles: get().profiles.map((profile) =>
          profile.id === id ? { ...profile, ...fields } : profile,
        ),
      });
    },
    deleteProfile(id) {
      set({ profiles: get().profiles.filter((profile) => profile.id !== id) });
    },
    setActiveProfile(id) {
      set({
        profiles: get().profiles.map((profile) => ({ ...profile, isActive: profile.id === id })),
      });
    },
  }));
}

export function selectActiveProfile({ profiles }: ProfilesState): ConnectionProfile | null {
  return profiles.find(({ isActive }) => isActive) ?? null;
}
