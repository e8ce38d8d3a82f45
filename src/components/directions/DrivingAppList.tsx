import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildAppLinks, listDrivingApps, type DrivingApp } from '../../../domain/directions';
import type { Point } from '../../../domain/geo';
import { useServices } from '../../contexts/ServicesContext';
import { useDefaultDrivingApp } from '../../hooks/useDirections';
import { useThrottledAction } from '../../hooks/useThrottledAction';
import { openFirstLink } from '../../services/device/openLinks';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { SwitchRow } from '../ui/SwitchRow';

const APP_ICONS = { waze: 'car-outline', google: 'logo-google', apple: 'logo-apple' } as const;

export function DrivingAppList({ point, onOpened }: { point: Point; onOpened: () => void }) {
  const { t } = useTranslation();
  const { device, preferences } = useServices();
  const defaultApp = useDefaultDrivingApp();
  const [savesChoice, setSavesChoice] = useState(false);
  const [failedApp, setFailedApp] = useState<DrivingApp | null>(null);

  const openApp = useThrottledAction(async (app: DrivingApp) => {
    const isOpened = await openFirstLink(device.links, buildAppLinks(point, device.platform, app));
    if (!isOpened) return setFailedApp(app);
    if (savesChoice) preferences.setDrivingApp(app);
    onOpened();
  });

  return (
    <Card>
      {listDrivingApps(device.platform).map((app) => (
        <ListRow
          key={app}
          icon={APP_ICONS[app]}
          title={t(`directions.targets.${app}`)}
          accessory={
            app === defaultApp && <Badge tone="positive" label={t('directions.defaultApp')} />
          }
          onPress={() => openApp(app)}
        />
      ))}
      {failedApp && (
        <Notice text={t('directions.appFailed', { app: t(`directions.targets.${failedApp}`) })} />
      )}
      <SwitchRow
        label={t('directions.makeDefault')}
        value={savesChoice}
        onChange={setSavesChoice}
      />
    </Card>
  );
}
