// Mounts index.ts with React Native's iOS components, which the browser journeys never load.
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Linking } from 'react-native';
import { createCatalog } from '../../domain/catalog';
import '../../index';
import { buildPlace } from '../../test/support/placeFixtures';
import { openCatalogDatabase } from '../services/storage/catalogDatabase';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: {
    extra: { apiUrl: 'https://shvilon.test', hasMapKey: { ios: false, android: false } },
  },
}));
jest.mock('@react-native-firebase/app', () => ({ getApps: () => [] }));
jest.mock('@react-native-firebase/crashlytics', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('../services/storage/catalogDatabase', () => ({ openCatalogDatabase: jest.fn() }));
// No request is ever answered.
jest.mock('axios', () => ({ create: () => ({ request: () => new Promise(() => {}) }) }));
jest.useFakeTimers();

const place = buildPlace();

function launchApp(initialUrl = null) {
  const [PhoneApp] = registerRootComponent.mock.lastCall;
  openCatalogDatabase.mockResolvedValue({
    initialCatalog: createCatalog([place], place.updatedAt),
  });
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  Linking.openURL.mockReset().mockResolvedValue(true);
  render(<PhoneApp />);
}

test('a launch link opens a cached place, whose Navigate reaches Linking', async () => {
  launchApp(`https://shvilon.test/p/${place.id}?d=2099-01-01`);
  fireEvent.press(await screen.findByLabelText('ניווט'));
  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenCalledWith('waze://?ll=32.0853,34.8818&navigate=yes'),
  );
});

test('without a map key, the Map tab shows the cached places on the grid', async () => {
  launchApp();
  fireEvent.press(await screen.findByRole('tab', { name: 'מפה' }));
  expect(await screen.findByLabelText(place.name)).toBeOnTheScreen();
});
