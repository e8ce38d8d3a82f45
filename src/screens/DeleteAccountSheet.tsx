import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isDeletionConfirmed } from '../../domain/account';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { Sheet } from '../components/ui/Sheet';
import { TextField } from '../components/ui/TextField';
import { useAccountDeletion } from '../hooks/useAccount';
import { formatError } from '../services/api/requestError';
import type { ScreenProps } from '../types/routes';

export function DeleteAccountSheet({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useState('');
  const { mutate: deleteAccount, error, isPending } = useAccountDeletion();
  const errorTexts = { unauthorized: t('account.deleteRequiresSignIn') };

  return (
    <Sheet title={t('account.delete')}>
      <AppText>{t('account.deleteWarning')}</AppText>
      <TextField
        label={t('account.deletePrompt')}
        autoCorrect={false}
        value={confirmation}
        errorText={error ? formatError(error, errorTexts) : undefined}
        onChange={setConfirmation}
      />
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t('account.deleteConfirm')}
        disabled={!isDeletionConfirmed(confirmation)}
        isBusy={isPending}
        onPress={() => deleteAccount(undefined, { onSuccess: () => navigation.goBack() })}
      />
    </Sheet>
  );
}
