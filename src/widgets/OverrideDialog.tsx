import {
  hasPermission,
  nameSchema,
  PIN_LENGTH,
  RefusalError,
  type OperationName,
  type PayloadInput,
} from '@cratewell/domain';
import {useState, type ReactElement} from 'react';

import {Button, type ButtonProps} from '../components/Button';
import {toChoices} from '../components/Chip';
import {Dialog} from '../components/Dialog';
import {FieldOrder} from '../components/fields/FieldOrder';
import {SelectField} from '../components/fields/SelectField';
import {TextField} from '../components/fields/TextField';
import {Notice} from '../components/Notice';
import {common} from '../constants/strings/common';
import {fieldErrors} from '../constants/strings/errors';
import {overrideText} from '../constants/strings/pos';
import {describeRefusal, describeValue} from '../format/describeError';
import {useSession} from '../hooks/contexts';
import {useAction} from '../hooks/useAction';
import {useNewId} from '../hooks/useSubmitOperation';
import {useMemberProfiles} from '../hooks/useLookups';
import {useAccess, useFormat, useIsOffline} from '../hooks/useSessionState';

const MAX_LISTED_CAUSES = 3;

interface OverrideDialogProps<Name extends OperationName> {
  op: Name;
  /** The operation without its `override`. */
  payload: PayloadInput<Name>;
  /** Why approval is needed, in the user's words. */
  causes: readonly string[];
  /** Submit exactly this payload with this id: an approval covers nothing else. */
  onApproved(payload: PayloadInput<Name>, clientOpId: string): void;
  /** Removes the cause, so that no approval is needed. */
  remedy?: ButtonProps | false;
  /** What a cashier can do instead when no manager can approve. */
  alternative?: ButtonProps;
  onClose(): void;
}

/** Takes the reason for an override and, from a cashier, a manager's PIN. The PIN is only ever held in memory. */
export function OverrideDialog<Name extends OperationName>({
  op,
  payload,
  causes,
  onApproved,
  remedy,
  alternative,
  onClose,
}: OverrideDialogProps<Name>): ReactElement {
  const {backend} = useSession();
  const format = useFormat();
  const clientOpId = useNewId();
  const isOffline = useIsOffline();
  const needsPin = !useAccess()('override');
  const managers = useMemberProfiles().filter(
    profile => profile.active && profile.hasPin && hasPermission(profile.role, 'override'),
  );
  const [reason, setReason] = useState('');
  const [chosenManagerId, setChosenManagerId] = useState<string | null>(null);
  const [pin, setPin] = useState('');
  const [errors, setErrors] = useState<{reason?: string; manager?: string; pin?: string}>({});
  const managerId = chosenManagerId ?? (managers.length === 1 ? managers[0]?.id : null) ?? null;
  const unavailableMessage =
    needsPin && (isOffline ? overrideText.offline : managers.length === 0 && overrideText.noManagers);

  const requestApproval = useAction(overrideText.action, async () => {
    const inputErrors = {
      reason: describeValue(nameSchema, reason),
      manager: needsPin && !managerId ? fieldErrors.required : undefined,
      pin: needsPin && pin.length !== PIN_LENGTH ? overrideText.pinLength(PIN_LENGTH) : undefined,
    };
    setErrors(inputErrors);
    if (Object.values(inputErrors).some(Boolean)) {
      return;
    }
    const approvedPayload = {...payload, override: {reason}};
    try {
      if (needsPin && managerId) {
        await backend.call('approveOverride', {managerId, pin, op, payload: approvedPayload, clientOpId});
      }
    } catch (error) {
      if (!(error instanceof RefusalError)) {
        throw error;
      }
      setPin('');
      setErrors({pin: describeRefusal(error.details, format)});
      return;
    }
    onClose();
    onApproved(approvedPayload, clientOpId);
  });

  const unlistedCount = causes.length - MAX_LISTED_CAUSES;
  const mainButton = unavailableMessage
    ? alternative
    : {label: overrideText.approve, isBusy: requestApproval.isRunning, onPress: requestApproval.run};
  return (
    <Dialog
      title={overrideText.title}
      onClose={onClose}
      actions={
        <>
          <Button isFlexible variant="outline" label={common.cancel} onPress={onClose} />
          {mainButton && <Button isFlexible {...mainButton} />}
        </>
      }>
      <Notice
        tone="warning"
        message={[
          ...causes.slice(0, MAX_LISTED_CAUSES),
          ...(unlistedCount > 0 ? [overrideText.andMore(unlistedCount)] : []),
        ].join('\n')}
      />
      {remedy && <Button variant="outline" {...remedy} />}
      {unavailableMessage ? (
        <Notice tone="neutral" message={unavailableMessage} />
      ) : (
        <FieldOrder>
          <TextField
            autoFocus={!remedy}
            label={overrideText.reason}
            placeholder={overrideText.reasonPlaceholder}
            value={reason}
            onChange={setReason}
            onSubmit={needsPin ? undefined : requestApproval.run}
            error={errors.reason}
          />
          {needsPin && (
            <>
              <SelectField
                label={overrideText.manager}
                choices={toChoices(managers)}
                value={managerId}
                onChange={setChosenManagerId}
                error={errors.manager}
              />
              <TextField
                secureTextEntry
                label={overrideText.pin}
                inputMode="numeric"
                autoComplete="off"
                maxLength={PIN_LENGTH}
                value={pin}
                onChange={setPin}
                onSubmit={requestApproval.run}
                error={errors.pin}
              />
            </>
          )}
        </FieldOrder>
      )}
    </Dialog>
  );
}
