import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import type { Message } from '../../brand/messages';
import { useServices } from '../contexts/ServicesContext';

/** Actions that leave the app. Each reports its own failure in a toast. */
export function useExternalActions() {
  const { t } = useTranslation();
  const { device, toasts, connectivity } = useServices();

  function openWebPage(url: string): void {
    if (connectivity.getState().isOffline) toasts.showToast(t('common.offline'));
    else device.links.openUrl(url).catch(() => toasts.showToast(t('common.linkFailed')));
  }

  function shareMessage(message: Message): Promise<boolean> {
    return device.openShareSheet(message).catch(() => {
      toasts.showToast(t('common.shareFailed'));
      return false;
    });
  }

  async function copyText(text: string): Promise<void> {
    const isCopied = await setStringAsync(text).catch(() => false);
    toasts.showToast(t(isCopied ? 'common.copied' : 'common.error'));
  }

  return { openWebPage, shareMessage, copyText };
}
