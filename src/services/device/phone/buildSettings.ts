import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { DevicePlatform } from '../../../../domain/directions';

/** The `extra` object of app.config.ts. */
const extraSchema = z.object({
  apiUrl: z.string(),
  hasMapKey: z.object({ ios: z.boolean(), android: z.boolean() }),
});

export function readBuildSettings() {
  const { apiUrl, hasMapKey } = extraSchema.parse(Constants.expoConfig?.extra);
  const platform: DevicePlatform = {
    os: Platform.OS === 'ios' ? 'ios' : 'android',
    version: String(Platform.Version),
  };
  return { apiUrl, platform, hasMapKey: hasMapKey[platform.os] };
}
