import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignIn } from '../../api/auth/signIn';
import { getErrorText } from '../../components/errors';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Screen, ScrollContent } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useToast } from '../../components/ui/Toast';
import { TopBar } from '../../components/ui/TopBar';
import type { ScreenProps } from '../../types/routes';
import { CODE_LENGTH, CodeInput } from './components/CodeInput';

const RESEND_INTERVAL_SECONDS = 30;

export function VerifyCodeScreen({
  route,
}: ScreenProps<'VerifyCode'>): ReactNode {
  const { challengeId, email } = route.params;
  const { t } = useTranslation();
  const { submitCode, requestNewCode } = useSignIn();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const [errorText, setErrorText] = useState<string>();
  const [isVerifying, setIsVerifying] = useState(false);
  const [secondsToResend, setSecondsToResend] = useState(
    RESEND_INTERVAL_SECONDS,
  );

  useEffect(() => {
    const timer = setInterval(
      () => setSecondsToResend(seconds => Math.max(seconds - 1, 0)),
      1000,
    );
    return () => clearInterval(timer);
  }, []);

  async function verifyCode(enteredCode: string): Promise<void> {
    if (enteredCode.length < CODE_LENGTH) {
      setErrorText(t('validation.codeLength'));
      return;
    }
    setIsVerifying(true);
    try {
      await submitCode(challengeId, enteredCode);
    } catch (error) {
      setErrorText(getErrorText(t, error));
      setIsVerifying(false);
    }
  }

  function changeCode(enteredCode: string): void {
    setCode(enteredCode);
    setErrorText(undefined);
    if (
      enteredCode.length === CODE_LENGTH &&
      enteredCode !== code &&
      !isVerifying
    ) {
      verifyCode(enteredCode);
    }
  }

  async function resendCode(): Promise<void> {
    try {
      await requestNewCode(challengeId);
      changeCode('');
      setSecondsToResend(RESEND_INTERVAL_SECONDS);
      showToast({ text: t('auth.codeResent') });
    } catch (error) {
      setErrorText(getErrorText(t, error));
    }
  }

  return (
    <Screen>
      <TopBar title={t('auth.codeTitle')} />
      <ScrollContent>
        <Card>
          <Text color="secondaryText">{t('auth.codeSent', { email })}</Text>
          <CodeInput value={code} error={errorText} onChange={changeCode} />
        </Card>
        <Button
          label={t('auth.verify')}
          isBusy={isVerifying}
          onPress={() => verifyCode(code)}
        />
        {secondsToResend > 0 ? (
          <Text variant="secondary" align="center">
            {t('auth.resendIn', { seconds: secondsToResend })}
          </Text>
        ) : (
          <Button
            variant="link"
            label={t('auth.resend')}
            onPress={resendCode}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
