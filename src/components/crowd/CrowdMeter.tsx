import { useTranslation } from 'react-i18next';
import { CROWD_LEVEL_VALUES, getCrowdLevel } from '../../../domain/crowd';
import type { Place } from '../../../domain/place';
import { useCrowdSummary } from '../../hooks/useCrowd';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { OfflineNotice } from '../ui/OfflineNotice';
import { ProgressBar } from '../ui/ProgressBar';
import { CROWD_APPEARANCE, CrowdBadge } from './CrowdBadge';

export function CrowdWarning({ placeId }: { placeId: string }) {
  const { t } = useTranslation();
  const { data: summary } = useCrowdSummary(placeId);
  if (!summary || getCrowdLevel(summary) !== 'crowded') return null;
  return <Notice icon="people" text={t('crowd.warning')} detail={t('crowd.warningDetail')} />;
}

export function CrowdMeter({ place }: { place: Place }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isOffline = useIsOffline();
  const { data: summary, isLoading } = useCrowdSummary(place.id);
  const level = summary && getCrowdLevel(summary);

  function getStatusText() {
    if (!summary) return t(isLoading ? 'common.loading' : 'crowd.unavailable');
    return level ? t('crowd.basedOn', { reportCount: summary.count }) : t('crowd.notEnough');
  }

  return (
    <Card title={t('crowd.title')} accessory={level && <CrowdBadge level={level} />}>
      {level ? (
        <ProgressBar
          fraction={CROWD_LEVEL_VALUES[level] / CROWD_LEVEL_VALUES.crowded}
          color={CROWD_APPEARANCE[level].tone}
        />
      ) : (
        <ProgressBar fraction={0} />
      )}
      <AppText variant="small" color="secondaryText">
        {getStatusText()}
      </AppText>
      <Button
        variant="secondary"
        icon="people-outline"
        label={t('crowd.report')}
        disabled={isOffline}
        onPress={() => navigation.navigate('CrowdReport', { place })}
      />
      <OfflineNotice text={t('crowd.offline')} />
    </Card>
  );
}
