import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { CODE_LENGTH, CODE_VALIDITY_MINUTES } from '../../../domain/onboarding';
import {
  Banner,
  Button,
  IconTile,
  Screen,
  showToast,
  Stack,
  Text,
  TextField,
  TextLink,
} from '../../components/common';
import { getErrorMessage } from '../../config/messages';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCountdown } from '../../hooks/useCountdown';
import { useForm } from '../../hooks/useForm';
import { requestCode, verifyCode } from '../../store/sessionThunks';
import { spacing } from '../../theme';

const RESEND_DELAY_SECONDS = 30;

export function SignInCodeScreen({ route }) {
  const { email } = route.params;
  const dispatch = useDispatch();
  const form = useForm();
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);
  const [resendSeconds, restartCountdown] = useCountdown(RESEND_DELAY_SECONDS);

  const [submitCode, isVerifying] = useAsyncAction(async (digits) => {
    setError(null);
    if (digits.length < CODE_LENGTH) {
      form.showErrors({ code: 'Enter all six digits' });
      return;
    }
    try {
      await dispatch(verifyCode(email, digits));
    } catch (verificationError) {
      if (verificationError.code === 'invalid_code') {
        setCode('');
        form.showErrors({ code: getErrorMessage(verificationError) });
      } else {
        setError(verificationError);
      }
    }
  });

  const [resendCode, isResending] = useAsyncAction(async () => {
    setError(null);
    await dispatch(requestCode(email)).then(() => {
      setCode('');
      form.showErrors({});
      restartCountdown();
      showToast({ title: 'New code sent', message: 'The earlier one no longer works.' });
    }, setError);
  });

  function changeCode(text) {
    // A pasted code may come with spaces or with the words around it.
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) submitCode(digits);
  }

  return (
    <Screen title="Sign in" form={form}>
      <Stack style={styles.introduction}>
        <IconTile icon="mail-unread-outline" tone="info" size={56} />
        <Text variant="title" role="heading">
          Check your e-mail
        </Text>
        <Text color="textSecondary">
          We sent a code to <Text variant="strong">{email}</Text>. It works for{' '}
          {CODE_VALIDITY_MINUTES} minutes.
        </Text>
      </Stack>
      <TextField
        name="code"
        label="Six-digit code"
        autoFocus
        keyboardType="number-pad"
        autoComplete="one-time-code"
        value={code}
        onChange={changeCode}
        style={styles.code}
      />
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button title="Sign in" onPress={() => submitCode(code)} isLoading={isVerifying} />
      <TextLink
        align="center"
        title={resendSeconds > 0 ? `Send a new code in ${resendSeconds} s` : 'Send a new code'}
        isDisabled={resendSeconds > 0 || isResending}
        onPress={resendCode}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingVertical: spacing.md },
  code: { fontSize: 28, fontWeight: '800', letterSpacing: 10, textAlign: 'center' },
});
