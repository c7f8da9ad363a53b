import {PIN_LENGTH, setOverridePinSchema} from '@cratewell/domain';
import type {ReactElement} from 'react';
import {z} from 'zod';

import {AppText} from '../../components/AppText';
import {EditorSheet} from '../../components/EditorSheet';
import {FieldRow} from '../../components/fields/Field';
import {TextField} from '../../components/fields/TextField';
import {Notice} from '../../components/Notice';
import {overrideText} from '../../constants/strings/pos';
import {overridePin} from '../../constants/strings/team';
import {useSession} from '../../hooks/contexts';
import {useEditor} from '../../hooks/useEditor';
import {useRecord} from '../../hooks/useQueries';
import type {SheetScreenProps} from '../../navigation/routes';
import {showToast} from '../../store/overlays';

const pinFormSchema = setOverridePinSchema
  .extend({repeatedPin: z.string()})
  .refine(({pin, repeatedPin}) => pin === repeatedPin, {path: ['repeatedPin']});

const PIN_INPUT = {secureTextEntry: true, inputMode: 'numeric', autoComplete: 'off', maxLength: PIN_LENGTH} as const;

/** The PIN goes straight to the server. It passes through neither the queue nor the cache. */
export function OverridePinSheet({navigation}: SheetScreenProps<'OverridePin'>): ReactElement {
  const {backend, member} = useSession();
  const {data: profile} = useRecord('memberProfiles', member.userId);
  const editor = useEditor({
    actionName: overridePin.saveAction,
    schema: pinFormSchema,
    initialValues: {pin: '', repeatedPin: ''},
    toRequest: values => values,
    submit: ({pin}) => backend.call('setOverridePin', {pin}),
    onSaved() {
      navigation.goBack();
      showToast(overridePin.saved);
    },
  });
  const pinField = editor.bindField('pin');
  const repeatedPinField = editor.bindField('repeatedPin');
  return (
    <EditorSheet title={overridePin.title} editor={editor} saveButton={{label: overridePin.save}}>
      {profile && (
        <Notice
          tone={profile.hasPin ? 'success' : 'info'}
          icon="shield-key-outline"
          message={profile.hasPin ? overridePin.isSet : overridePin.isNotSet}
        />
      )}
      <AppText color="textSecondary">{overridePin.explanation}</AppText>
      <FieldRow>
        <TextField
          {...PIN_INPUT}
          {...pinField}
          label={overridePin.newPin}
          hint={overridePin.hint(PIN_LENGTH)}
          error={pinField.error && overrideText.pinLength(PIN_LENGTH)}
        />
        <TextField
          {...PIN_INPUT}
          {...repeatedPinField}
          label={overridePin.repeatPin}
          error={repeatedPinField.error && overridePin.mismatch}
          onSubmit={editor.save}
        />
      </FieldRow>
    </EditorSheet>
  );
}
