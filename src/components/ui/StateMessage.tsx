import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook } from '../../contexts/ColorsContext';
import { hasErrorCode } from '../../services/api/requestError';
import { CENTERED, RADII } from '../../theme/layout';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Flex';
import { Icon, type IconName } from './Icon';

interface StateMessageProps {
  icon: IconName;
  title: string;
  detail: string;
  actionLabel: string;
  onAction: () => unknown;
}

/** An empty or error state, with the next step. */
export function StateMessage({ icon, title, detail, actionLabel, onAction }: StateMessageProps) {
  const styles = useStyles();
  return (
    <Column gap={20} style={styles.container}>
      <View style={styles.circle}>
        <Icon name={icon} size={44} color="accentIcon" />
      </View>
      <Column gap={4} style={styles.texts}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {detail}
        </AppText>
      </Column>
      <View style={styles.action}>
        <Button label={actionLabel} onPress={() => void onAction()} />
      </View>
    </Column>
  );
}

export function LoadErrorMessage({ error, onRetry }: { error: Error; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const isOffline = hasErrorCode(error, 'offline');
  return (
    <StateMessage
      icon={isOffline ? 'cloud-offline-outline' : 'construct-outline'}
      title={t(isOffline ? 'common.offline' : 'common.error')}
      detail={t(isOffline ? 'common.offlineDetail' : 'common.errorDetail')}
      actionLabel={t('common.retry')}
      onAction={onRetry}
    />
  );
}

export function NoMatchesMessage({ onClear }: { onClear: () => void }) {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="search-outline"
      title={t('common.noMatches')}
      detail={t('common.noMatchesDetail')}
      actionLabel={t('common.clear')}
      onAction={onClear}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { alignItems: 'center', paddingHorizontal: 24, paddingVertical: 56 },
  circle: {
    ...CENTERED,
    width: 96,
    height: 96,
    borderRadius: RADII.pill,
    backgroundColor: colors.sunken,
  },
  texts: { alignSelf: 'stretch' },
  action: { minWidth: 160, maxWidth: '100%' },
}));
