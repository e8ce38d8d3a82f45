import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { DrivingAppCard } from '../components/account/DrivingAppCard';
import { ProfileCard } from '../components/account/ProfileCard';
import { SignInForm } from '../components/account/SignInForm';
import { WebPagesCard } from '../components/account/WebPagesCard';
import { Card } from '../components/ui/Card';
import { TabHeader } from '../components/ui/Header';
import { ListRow } from '../components/ui/ListRow';
import { Screen } from '../components/ui/Screen';
import { useProfile } from '../hooks/useAccount';
import { useTabBarClearance } from '../hooks/useBottomInset';
import { useStackNavigation } from '../hooks/useStackNavigation';
import { PAGE_CONTENT } from '../theme/layout';

export function AccountScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const profile = useProfile();
  const paddingBottom = useTabBarClearance();

  return (
    <Screen>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[PAGE_CONTENT, { paddingBottom }]}
      >
        <TabHeader leadIn={t('account.leadIn')} title={t('common.tabs.Account')} />
        {profile ? (
          <ProfileCard profile={profile} />
        ) : (
          <Card title={t('account.signInTitle')}>
            <SignInForm />
          </Card>
        )}
        <DrivingAppCard />
        <WebPagesCard />
        {profile && (
          <Card>
            <ListRow
              tone="negative"
              icon="trash-outline"
              title={t('account.delete')}
              detail={t('account.deleteDetail')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </Card>
        )}
      </ScrollView>
    </Screen>
  );
}
