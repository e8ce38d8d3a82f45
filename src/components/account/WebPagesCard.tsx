import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useExternalActions } from '../../hooks/useExternalActions';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

const PAGES = [
  { path: '/privacy', titleKey: 'account.privacy', icon: 'lock-closed-outline' },
  { path: '/accessibility', titleKey: 'account.accessibility', icon: 'accessibility-outline' },
  { path: '/delete-account', titleKey: 'account.deletionPage', icon: 'globe-outline' },
] as const;

export function WebPagesCard() {
  const { t } = useTranslation();
  const { apiUrl } = useServices().device;
  const { openWebPage } = useExternalActions();

  return (
    <Card>
      {PAGES.map(({ path, titleKey, icon }) => (
        <ListRow
          key={path}
          tone="info"
          icon={icon}
          title={t(titleKey)}
          onPress={() => openWebPage(apiUrl + path)}
        />
      ))}
    </Card>
  );
}
