import {emailSchema} from '@cratewell/domain';
import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useStore} from 'zustand';

import {AccessError} from '../../api/errors';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FieldOrder} from '../../components/fields/FieldOrder';
import {TextField} from '../../components/fields/TextField';
import {Notice} from '../../components/Notice';
import {common} from '../../constants/strings/common';
import {auth} from '../../constants/strings/shell';
import {describeValue} from '../../format/describeError';
import {useSessionManager} from '../../hooks/contexts';
import {hideToast, showToast} from '../../store/overlays';
import {AuthLayout} from './AuthLayout';
import {ResetPasswordDialog} from './ResetPasswordDialog';

export function SignInScreen(): ReactElement {
  const manager = useSessionManager();
  const signOutCause = useStore(manager.store, state => state.signOutCause);
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const [isResetting, setIsResetting] = useState(false);
  const [errors, setErrors] = useState<{email?: string; password?: string}>({});

  const signIn = useMutation({
    mutationFn: () => manager.signIn(email.trim(), password),
    onError(error) {
      if (!(error instanceof AccessError)) {
        showToast(auth.signInUnreachable, {label: common.retry, onPress: () => signIn.mutate()});
      } else if (error.reason === 'invalidCredentials') {
        setErrors({password: auth.accessErrors.invalidCredentials});
      }
    },
  });

  function submitCredentials(): void {
    const inputErrors = {
      email: describeValue(emailSchema, email),
      password: password === '' ? auth.passwordRequired : undefined,
    };
    setErrors(inputErrors);
    if (!inputErrors.email && !inputErrors.password && !signIn.isPending) {
      hideToast();
      signIn.mutate();
    }
  }

  const reason = signIn.error instanceof AccessError ? signIn.error.reason : signOutCause;
  return (
    <AuthLayout
      isBrandTitle
      title={common.appName}
      message={auth.tagline}
      footer={
        <AppText size="caption" color="textSecondary" align="center">
          {auth.footer}
        </AppText>
      }>
      {reason && reason !== 'invalidCredentials' && (
        <Notice tone={reason === 'sessionExpired' ? 'warning' : 'error'} message={auth.accessErrors[reason]} />
      )}
      <FieldOrder>
        <TextField
          label={auth.email}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          value={email}
          onChange={setEmail}
          error={errors.email}
        />
        <TextField
          label={auth.password}
          secureTextEntry={!isPasswordShown}
          autoCapitalize="none"
          autoComplete="current-password"
          value={password}
          onChange={setPassword}
          onSubmit={submitCredentials}
          error={errors.password}
          button={{
            icon: isPasswordShown ? 'eye-off-outline' : 'eye-outline',
            label: isPasswordShown ? auth.hidePassword : auth.showPassword,
            onPress: () => setIsPasswordShown(!isPasswordShown),
          }}
        />
      </FieldOrder>
      <Button label={auth.signIn} isBusy={signIn.isPending} onPress={submitCredentials} />
      <Button variant="text" label={auth.forgotPassword} onPress={() => setIsResetting(true)} />
      {isResetting && <ResetPasswordDialog initialEmail={email} onClose={() => setIsResetting(false)} />}
    </AuthLayout>
  );
}
