import { Linking } from 'react-native';
import type { LinkService } from '../types';

let isInitialUrlTaken = false;

export const links: LinkService = {
  openUrl: (url) => Linking.openURL(url),
  // iOS rejects for a scheme that LSApplicationQueriesSchemes does not list.
  canOpenUrl: (url) => Linking.canOpenURL(url).catch(() => false),
  openSettings: () => Linking.openSettings(),
  async takeInitialUrl() {
    if (isInitialUrlTaken) return null;
    isInitialUrlTaken = true;
    return Linking.getInitialURL();
  },
  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
