import { sessionSchema, type Profile, type Session } from '../../domain/account';
import type { KeyValueStorage } from '../services/device/types';
import { createPersistedStore } from './persistedStore';

export function createSessionStore(storage: KeyValueStorage) {
  const store = createPersistedStore<Session | null>({
    storage,
    key: 'shvilon.session',
    version: 1,
    schema: sessionSchema.nullable(),
    initialValue: null,
  });

  return {
    ...store,
    getToken: () => store.getValue()?.token,
    getUserId: () => store.getValue()?.profile.userId,
    startSession: (session: Session) => store.updateValue(() => session),
    endSession: () => store.updateValue(() => null),
    updateProfile: (profile: Profile) =>
      store.updateValue((session) =>
        session?.profile.userId === profile.userId ? { ...session, profile } : session,
      ),
  };
}

export type SessionStore = ReturnType<typeof createSessionStore>;
