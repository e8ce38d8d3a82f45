import { useTranslation } from 'react-i18next';
import { listDrivingApps } from '../../../domain/directions';
import { useServices } from '../../contexts/ServicesContext';
import { useDefaultDrivingApp } from '../../hooks/useDirections';
import { Card } from '../ui/Card';
import { SingleChoiceField } from '../ui/ChoiceField';

export function DrivingAppCard() {
  const { t } = useTranslation();
  const { device, preferences } = useServices();
  const defaultApp = useDefaultDrivingApp();

  return (
    <Card>
      <SingleChoiceField
        label={t('account.drivingApp')}
        options={listDrivingApps(device.platform)}
        formatOption={(app) => t(`directions.targets.${app}`)}
        value={defaultApp}
        onChange={(app) => preferences.setDrivingApp(app ?? defaultApp)}
      />
    </Card>
  );
}
