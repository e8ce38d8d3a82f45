import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { LocationError } from '../../services/device/location';
import { Button } from './Button';
import { Notice } from './Notice';

export function LocationErrorNotice({ error, deniedText }: { error: Error; deniedText: string }) {
  const { t } = useTranslation();
  const { links } = useServices().device;
  const reason = error instanceof LocationError ? error.reason : 'unavailable';

  return (
    <Notice
      icon="location-outline"
      text={reason === 'denied' ? deniedText : t(`common.locationErrors.${reason}`)}
    >
      {(reason === 'denied' || reason === 'imprecise') && (
        <Button
          isCompact
          variant="secondary"
          label={t('common.settings')}
          onPress={() => void links.openSettings()}
        />
      )}
    </Notice>
  );
}
