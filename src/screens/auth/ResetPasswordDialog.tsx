import {emailSchema} from '@cratewell/domain';
import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';

import {AccessError} from '../../api/errors';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {TextField} from '../../components/fields/TextField';
import {Notice} from '../../components/Notice';
import {common} from '../../constants/strings/common';
import {auth} from '../../constants/strings/shell';
import {describeValue} from '../../format/describeError';
import {useSessionManager} from '../../hooks/contexts';

export function ResetPasswordDialog({initialEmail, onClose}: {initialEmail: string; onClose(): void}): ReactElement {
  const {backend} = useSessionManager();
  const [email, setEmail] = useState(initialEmail);
  const [emailError, setEmailError] = useState<string>();
  const reset = useMutation({mutationFn: (address: string) => backend.sendPasswordReset(address)});
  const reason = reset.error instanceof AccessError ? reset.error.reason : null;
  // An unknown address gets the same response as a known one, so the form reveals no accounts.
  const isSent = reset.isSuccess || (reason !== null && reason !== 'tooManyAttempts');

  function sendLink(): void {
    const error = describeValue(emailSchema, email);
    setEmailError(error);
    if (!error && !reset.isPending) {
      reset.mutate(email.trim());
    }
  }

  const button = isSent
    ? {label: common.done, onPress: onClose}
    : {label: auth.sendLink, isBusy: reset.isPending, onPress: sendLink};
  return (
    <Dialog title={auth.resetTitle} onClose={onClose} actions={<Button isFlexible {...button} />}>
      {isSent ? (
        <Notice tone="success" message={auth.resetSent(email.trim())} />
      ) : (
        <>
          <AppText color="textSecondary">{auth.resetMessage}</AppText>
          <TextField
            autoFocus
            label={auth.email}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="email"
            value={email}
            onChange={setEmail}
            onSubmit={sendLink}
            error={emailError}
          />
          {reset.isError && <Notice tone="error" message={reason ? auth.tooManyResets : auth.resetUnreachable} />}
        </>
      )}
    </Dialog>
  );
}
