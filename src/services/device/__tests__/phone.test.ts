import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { Linking, Share } from 'react-native';
import { createCrashReporter } from '../phone/crashReporter';
import { links } from '../phone/links';
import { openShareSheet } from '../phone/shareSheet';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'instance'),
  recordError: jest.fn(),
}));

const MESSAGE = { subject: 'נושא', text: 'טקסט\nhttps://shvilon.test/p/1' };

beforeEach(() => jest.clearAllMocks());

test('the share sheet gets the link inside the message, and a subject for each platform', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await openShareSheet(MESSAGE);
  expect(share).toHaveBeenCalledWith({ message: MESSAGE.text, title: 'נושא' }, { subject: 'נושא' });
});

test('a dismissed share sheet resolves to false', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
  expect(await openShareSheet(MESSAGE)).toBe(false);
});

test('canOpenUrl is false when iOS rejects an undeclared scheme', async () => {
  Linking.canOpenURL.mockRejectedValue(new Error('Undeclared scheme'));
  expect(await links.canOpenUrl('waze://')).toBe(false);
});

test('errors reach Crashlytics when Firebase is configured', () => {
  getApps.mockReturnValue([{}]);
  const error = new Error('Render failed');
  createCrashReporter()(error);
  expect(recordError).toHaveBeenCalledWith('instance', error);
});

test('Crashlytics is not started without Firebase', () => {
  getApps.mockReturnValue([]);
  createCrashReporter();
  expect(getCrashlytics).not.toHaveBeenCalled();
});
