import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { GoogleMap } from './src/components/map/GoogleMap';
import { GridMap } from './src/components/map/GridMap';
import { AndroidDatePicker, IosDatePicker } from './src/components/ui/NativeDatePicker';
import { readBuildSettings } from './src/services/device/phone/buildSettings';
import { createCrashReporter } from './src/services/device/phone/crashReporter';
import { fileCache } from './src/services/device/phone/fileCache';
import { links } from './src/services/device/phone/links';
import { secureStore } from './src/services/device/phone/secureStore';
import { openShareSheet } from './src/services/device/phone/shareSheet';
import { createUploadPart } from './src/services/device/phone/uploadPart';
import type { DeviceServices } from './src/services/device/types';

const { apiUrl, platform, hasMapKey } = readBuildSettings();

const device: DeviceServices = {
  apiUrl,
  platform,
  links,
  openShareSheet,
  secureStore,
  fileCache,
  createUploadPart,
  reportError: createCrashReporter(),
  MapView: hasMapKey ? GoogleMap : GridMap,
  DatePicker: platform.os === 'ios' ? IosDatePicker : AndroidDatePicker,
};

registerRootComponent(() => createElement(App, { device }));
