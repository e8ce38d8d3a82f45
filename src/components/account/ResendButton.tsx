import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RESEND_COOLDOWN_SECONDS } from '../../../domain/account';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

export function ResendButton({ sentAtMs, onPress }: { sentAtMs: number; onPress: () => void }) {
  const { t } = useTranslation();
  // Read from the clock, because timers stop while the user is in the mail app.
  const [nowMs, setNowMs] = useState(sentAtMs);
  const remainingSeconds = RESEND_COOLDOWN_SECONDS - Math.floor((nowMs - sentAtMs) / 1000);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  if (!isWaiting) {
    return <Button isCompact variant="text" label={t('account.resend')} onPress={onPress} />;
  }
  return (
    <AppText variant="small" color="secondaryText">
      {t('account.resendIn', { count: remainingSeconds })}
    </AppText>
  );
}
