import { millisecondsInSecond } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { MutationError } from '../../components/MutationError';
import { useNow } from '../../libs/hooks/useNow';
import { useToast } from '../../libs/hooks/useToast';
import { useRequestCode } from '../../libs/queries/auth';
import { spacing } from '../../libs/theme/metrics';

// An address gets five codes an hour, and each new one invalidates the one still in transit.
const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps {
  email: string;
  onSent: () => void;
}

export function ResendCodeButton({ email, onSent }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const { showToast } = useToast();
  const requestCode = useRequestCode();
  const nowMs = useNow(millisecondsInSecond);
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const remainingSeconds =
    RESEND_DELAY_SECONDS - Math.round((nowMs - sentAtMs) / millisecondsInSecond);

  function handleSent(): void {
    setSentAtMs(Date.now());
    showToast({ message: t('code.resent'), tone: 'success' });
    onSent();
  }

  if (remainingSeconds > 0) {
    return (
      <AppText
        variant="subheadStrong"
        color="textSecondary"
        isCentered
        isTabular
        style={styles.countdown}
      >
        {t('code.resendCountdown', { seconds: String(remainingSeconds).padStart(2, '0') })}
      </AppText>
    );
  }
  return (
    <>
      <Button
        variant="plain"
        isCompact
        label={t('code.resend')}
        isLoading={requestCode.isPending}
        onPress={() => requestCode.mutate({ email }, { onSuccess: handleSent })}
      />
      <MutationError error={requestCode.error} />
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.md },
});
