import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { SIGN_IN_FIELDS } from '../../../domain/onboarding';
import { parseFields } from '../../../domain/parseFields';
import { EmailField } from '../../components/account/EmailField';
import { WelcomeHeader } from '../../components/account/WelcomeHeader';
import { Banner, Button, Screen } from '../../components/common';
import { getErrorMessage } from '../../config/messages';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../hooks/useServices';
import { signInWithPasskey } from '../../store/accountThunks';
import { requestCode } from '../../store/sessionThunks';
import { selectSession } from '../../store/slices/sessionSlice';

export function SignInScreen({ navigation }) {
  const dispatch = useDispatch();
  const { passkeys } = useServices();
  const session = useSelector(selectSession);
  const form = useForm({ email: 'Enter your work e-mail' });
  const [email, setEmail] = useState(session.email ?? '');
  const [error, setError] = useState(null);

  const [sendCode, isSending] = useAsyncAction(async () => {
    setError(null);
    const { values, problems } = parseFields(SIGN_IN_FIELDS, { email });
    if (form.showProblems(problems)) return;
    await dispatch(requestCode(values.email)).then(
      () => navigation.navigate('SignInCode', { email: values.email }),
      setError,
    );
  });

  function submitPasskey() {
    setError(null);
    return dispatch(signInWithPasskey()).catch(setError);
  }

  return (
    <Screen form={form}>
      <WelcomeHeader
        title="Midrail"
        message="Plan the job, spot the hazard and get the whole crew home. Works without signal."
      />
      {session.status === 'expired' && (
        <Banner
          icon="lock-closed"
          title="Sign in again to continue"
          message={`Any unsent work stays on this phone, and is sent when you sign in as ${session.email}.`}
        />
      )}
      <EmailField
        name="email"
        label="Work e-mail"
        placeholder="you@company.com"
        autoComplete="email"
        returnKeyType="send"
        value={email}
        onChange={setEmail}
        onSubmitEditing={sendCode}
      />
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button title="Send me a code" onPress={sendCode} isLoading={isSending} />
      {passkeys.isSupported() && (
        <Button
          variant="secondary"
          icon="finger-print"
          title="Use a passkey"
          onPress={submitPasskey}
        />
      )}
    </Screen>
  );
}
