import { useTranslation } from 'react-i18next';
import { buildLocationMessage } from '../../brand/messages';
import { isolateLtr } from '../../brand/placeText';
import { formatPoint } from '../../domain/geo';
import { DrivingAppList } from '../components/directions/DrivingAppList';
import { Card } from '../components/ui/Card';
import { ListRow } from '../components/ui/ListRow';
import { Notice } from '../components/ui/Notice';
import { Sheet } from '../components/ui/Sheet';
import { useExternalActions } from '../hooks/useExternalActions';
import type { ScreenProps } from '../types/routes';

export function OpenWithSheet({ route, navigation }: ScreenProps<'OpenWith'>) {
  const { t } = useTranslation();
  const { copyText, shareMessage } = useExternalActions();
  const { destination, hasFailed } = route.params;
  const { name, address, point } = destination;
  const coordinates = formatPoint(point);

  return (
    <Sheet title={t(hasFailed ? 'directions.gettingThere' : 'directions.openWith')} subtitle={name}>
      {hasFailed ? (
        <Notice text={t('directions.failed')} detail={t('directions.failedDetail')} />
      ) : (
        <DrivingAppList point={point} onOpened={() => navigation.goBack()} />
      )}
      <Card>
        <ListRow
          tone="info"
          icon="copy-outline"
          title={t('directions.copyCoordinates')}
          detail={isolateLtr(coordinates)}
          onPress={() => void copyText(coordinates)}
        />
        {address !== '' && (
          <ListRow
            tone="info"
            icon="location-outline"
            title={t('directions.copyAddress')}
            detail={address}
            onPress={() => void copyText(address)}
          />
        )}
        <ListRow
          tone="info"
          icon="share-social-outline"
          title={t('directions.shareLocation')}
          onPress={() => void shareMessage(buildLocationMessage(destination))}
        />
      </Card>
    </Sheet>
  );
}
