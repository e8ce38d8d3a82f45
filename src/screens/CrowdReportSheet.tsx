import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CROWD_LEVELS, type CrowdLevel } from '../../domain/crowd';
import { CROWD_APPEARANCE } from '../components/crowd/CrowdBadge';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { ChoiceTile } from '../components/ui/ChoiceTile';
import { Row } from '../components/ui/Flex';
import { LocationErrorNotice } from '../components/ui/LocationErrorNotice';
import { Notice } from '../components/ui/Notice';
import { OfflineNotice } from '../components/ui/OfflineNotice';
import { Sheet } from '../components/ui/Sheet';
import { useProfile } from '../hooks/useAccount';
import { useCrowdReport } from '../hooks/useCrowd';
import { useIsOffline } from '../hooks/useIsOffline';
import { formatError, RequestError } from '../services/api/requestError';
import type { ScreenProps } from '../types/routes';

function ReportErrorNotice({ error }: { error: Error }) {
  const { t } = useTranslation();
  if (error instanceof RequestError) {
    return <Notice text={formatError(error, t('crowd.errors', { returnObjects: true }))} />;
  }
  return <LocationErrorNotice error={error} deniedText={t('crowd.locationDenied')} />;
}

export function CrowdReportSheet({ route, navigation }: ScreenProps<'CrowdReport'>) {
  const { t } = useTranslation();
  const { place } = route.params;
  const profile = useProfile();
  const isOffline = useIsOffline();
  const report = useCrowdReport(place.id);
  const [selectedLevel, setSelectedLevel] = useState<CrowdLevel | null>(null);

  function sendReport() {
    if (selectedLevel) report.mutate(selectedLevel, { onSuccess: () => navigation.goBack() });
  }

  return (
    <Sheet title={t('crowd.question')} subtitle={place.name}>
      <Row role="radiogroup">
        {CROWD_LEVELS.map((level) => (
          <ChoiceTile
            key={level}
            icon={CROWD_APPEARANCE[level].icon}
            label={t(`crowd.levels.${level}`)}
            isSelected={level === selectedLevel}
            onPress={() => setSelectedLevel(level)}
          />
        ))}
      </Row>
      <AppText variant="small" color="secondaryText">
        {t(profile ? 'crowd.privacy' : 'crowd.signInRequired')}
      </AppText>
      <OfflineNotice text={t('crowd.offline')} />
      {report.error && !isOffline && <ReportErrorNotice error={report.error} />}
      {profile ? (
        <Button
          label={t('crowd.send')}
          disabled={!selectedLevel || isOffline}
          isBusy={report.isPending}
          onPress={sendReport}
        />
      ) : (
        <Button label={t('account.signInTitle')} onPress={() => navigation.navigate('SignIn')} />
      )}
    </Sheet>
  );
}
