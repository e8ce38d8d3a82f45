import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInForm } from '../components/account/SignInForm';
import { Sheet } from '../components/ui/Sheet';
import { useProfile } from '../hooks/useAccount';
import type { ScreenProps } from '../types/routes';

/** Returns to the screen that required the sign-in. */
export function SignInSheet({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const isSignedIn = useProfile() !== undefined;

  const isFocused = useIsFocused();

  useEffect(() => {
    if (isSignedIn && isFocused) navigation.goBack();
  }, [isSignedIn, isFocused, navigation]);

  return (
    <Sheet holdsInput title={t('account.signInTitle')}>
      <SignInForm />
    </Sheet>
  );
}
