import { registerRootComponent } from 'expo';
import { View } from 'react-native';
import { App } from '../App';
import { GridMap } from '../src/components/map/GridMap';
import type { DeviceServices } from '../src/services/device/types';
import { BrowserDatePicker } from './browser/BrowserDatePicker';
import { fileCache } from './browser/fileCache';
import { links, openShareSheet } from './browser/links';
import { disablePositionCache, suppressClickAfterDrag } from './browser/phoneBehavior';

disablePositionCache();
suppressClickAfterDrag();

const standIns: DeviceServices = {
  apiUrl: localStorage.getItem('dev.apiUrl') ?? String(process.env.EXPO_PUBLIC_API_URL),
  platform:
    localStorage.getItem('dev.platform')?.trim().toLowerCase() === 'android'
      ? { os: 'android', version: '36' }
      : { os: 'ios', version: '18.0' },
  links,
  openShareSheet,
  secureStore: {
    getItem: async (key) => localStorage.getItem(`dev.secure.${key}`),
    setItem: async (key, value) => localStorage.setItem(`dev.secure.${key}`, value),
  },
  fileCache,
  createUploadPart: async ({ uri }) => (await fetch(uri)).blob(),
  reportError: (error) => console.error(error),
  MapView: GridMap,
  DatePicker: BrowserDatePicker,
};

// react-native-web takes the layout direction from this prop, which React Native's types lack.
const rtlProps = { dir: 'rtl' };

registerRootComponent(() => (
  <View {...rtlProps} style={{ flex: 1 }}>
    <App device={standIns} />
  </View>
));
