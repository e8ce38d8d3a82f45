import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../../hooks/useFavorites';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';

const STATUS_ICONS = {
  local: 'phone-portrait-outline',
  pending: 'sync-outline',
  synced: 'cloud-done-outline',
  storageError: 'alert-circle-outline',
} as const;

export function SyncStatusLine() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const status = useSyncStatus();
  const color = status === 'storageError' ? 'negative' : 'secondaryText';

  return (
    <Row>
      <Row fills gap={6}>
        <Icon name={STATUS_ICONS[status]} size={16} color={color} />
        <AppText variant="small" color={color}>
          {t(`favorites.status.${status}`)}
        </AppText>
      </Row>
      {status === 'local' && (
        <Button
          isCompact
          variant="text"
          label={t('account.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </Row>
  );
}
