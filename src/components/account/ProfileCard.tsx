import { useTranslation } from 'react-i18next';
import { isolateLtr } from '../../../brand/placeText';
import type { Profile } from '../../../domain/account';
import { useSignOut } from '../../hooks/useAccount';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';

export function ProfileCard({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const signOut = useSignOut();

  return (
    <Card>
      <Column gap={0}>
        <AppText variant="small" color="secondaryText">
          {t('account.signedInAs')}
        </AppText>
        <AppText variant="strong">{isolateLtr(profile.email)}</AppText>
      </Column>
      {profile.role === 'editor' && (
        <ListRow
          icon="create-outline"
          title={t('account.editor')}
          detail={t('account.editorDetail')}
          onPress={() => navigation.navigate('EditorList')}
        />
      )}
      <ListRow
        tone="neutral"
        icon="log-out-outline"
        title={t('account.signOut')}
        detail={t('account.signOutDetail')}
        onPress={signOut}
      />
    </Card>
  );
}
