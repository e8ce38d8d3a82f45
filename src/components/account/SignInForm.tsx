import { useTranslation } from 'react-i18next';
import { isolateLtr } from '../../../brand/placeText';
import { useSignIn } from '../../hooks/useSignIn';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { TextField } from '../ui/TextField';
import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';

export function SignInForm() {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const { code, codeRequest, errorText, isBusy } = signIn;

  if (!codeRequest) {
    return (
      <Column>
        <AppText color="secondaryText">{t('account.signInDetail')}</AppText>
        <TextField
          isLtr
          label={t('account.email')}
          inputMode="email"
          autoComplete="email"
          enterKeyHint="send"
          value={signIn.emailText}
          errorText={errorText}
          onChange={signIn.setEmailText}
          onSubmitEditing={signIn.sendCode}
        />
        <Button label={t('account.sendCode')} isBusy={isBusy} onPress={signIn.sendCode} />
      </Column>
    );
  }

  return (
    <Column>
      <AppText color="secondaryText">
        {t('account.codeSent', { email: isolateLtr(codeRequest.email) })}
      </AppText>
      <CodeField code={code} errorText={errorText} onChange={signIn.changeCode} />
      <Button label={t('account.signIn')} isBusy={isBusy} onPress={() => signIn.verifyCode(code)} />
      <Row wraps gap={0} style={{ justifyContent: 'space-between' }}>
        <ResendButton
          key={codeRequest.sentAtMs}
          sentAtMs={codeRequest.sentAtMs}
          onPress={signIn.sendCode}
        />
        <Button
          isCompact
          variant="text"
          label={t('account.changeEmail')}
          onPress={signIn.editEmail}
        />
      </Row>
    </Column>
  );
}
