import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Notice } from './Notice';

/** Renders nothing while online. */
export function OfflineNotice({ text }: { text?: string }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!isOffline) return null;

  const texts = text ? { text } : { text: t('common.offline'), detail: t('common.offlineCached') };
  return <Notice tone="info" icon="cloud-offline-outline" {...texts} />;
}
