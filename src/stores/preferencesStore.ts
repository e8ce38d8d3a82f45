import { z } from 'zod';
import { DRIVING_APPS, type DrivingApp } from '../../domain/directions';
import type { KeyValueStorage } from '../services/device/types';
import { createPersistedStore } from './persistedStore';

export function createPreferencesStore(storage: KeyValueStorage) {
  const store = createPersistedStore<{ drivingApp: DrivingApp }>({
    storage,
    key: 'shvilon.preferences',
    version: 1,
    schema: z.object({ drivingApp: z.enum(DRIVING_APPS) }),
    initialValue: { drivingApp: 'waze' },
  });

  return {
    ...store,
    setDrivingApp: (drivingApp: DrivingApp) =>
      store.updateValue((preferences) => ({ ...preferences, drivingApp })),
  };
}
