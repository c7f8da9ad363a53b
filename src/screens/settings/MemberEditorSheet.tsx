import {hasPermission, inviteMemberSchema, ROLES, type Member, type Role, type Warehouse} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import {isEqual, xor} from 'es-toolkit';
import {useState, type ReactElement} from 'react';

import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {EditorSheet} from '../../components/EditorSheet';
import {Field, FieldRow} from '../../components/fields/Field';
import {SelectField} from '../../components/fields/SelectField';
import {SwitchField} from '../../components/fields/SwitchField';
import {TextField} from '../../components/fields/TextField';
import {Notice} from '../../components/Notice';
import {QuerySheet} from '../../components/Sheet';
import {Column, Row} from '../../components/Stack';
import {roleNames} from '../../constants/strings/common';
import {roleDescriptions, team} from '../../constants/strings/team';
import {useSession} from '../../hooks/contexts';
import {useEditor} from '../../hooks/useEditor';
import {useAssignedWarehouses} from '../../hooks/useLookups';
import {useIsOffline} from '../../hooks/useSessionState';
import type {SheetScreenProps} from '../../navigation/routes';
import {showToast} from '../../store/overlays';
import {MemberAccessCard} from './MemberAccessCard';
import {useMembers} from './useMembers';

const ROLE_CHOICES = ROLES.map(role => ({value: role, label: roleNames[role], detail: roleDescriptions[role]}));

function needsWarehouses(role: Role): boolean {
  return !hasPermission(role, 'actInAllWarehouses');
}

/** The server accepts an empty list, but such a member could not get past the warehouse picker. */
const memberSchema = inviteMemberSchema.refine(({warehouseIds}) => warehouseIds?.length !== 0, {
  path: ['warehouseIds'],
});

interface MemberFormProps {
  /** Undefined when inviting. */
  member: Member | undefined;
  members: readonly Member[];
  warehouses: readonly Warehouse[];
}

function MemberForm({member, members, warehouses}: MemberFormProps): ReactElement {
  const navigation = useNavigation();
  const session = useSession();
  const isOffline = useIsOffline();
  const findByEmail = (email: string): Member | undefined =>
    member ? undefined : members.find(other => other.email === email.trim().toLowerCase());

  const [initialValues] = useState({
    name: member?.name ?? '',
    email: member?.email ?? '',
    role: member?.role ?? 'cashier',
    warehouseIds: warehouses.map(({id}) => id).filter(id => member?.warehouseIds.includes(id) ?? true),
  });
  const editor = useEditor({
    actionName: member ? team.saveAction : team.inviteAction,
    schema: memberSchema.refine(({email}) => findByEmail(email)?.active !== false, {path: ['email']}),
    initialValues,
    toRequest: values => ({
      ...values,
      name: member ? values.name : values.name.trim() || null,
      warehouseIds: needsWarehouses(values.role) ? values.warehouseIds : null,
    }),
    async submit({email, ...fields}) {
      if (member) {
        // `setRole` has no version, so an unchanged field would undo what another admin has saved since.
        const isRoleChanged = fields.role !== initialValues.role;
        const areWarehousesChanged = !isEqual(fields.warehouseIds, initialValues.warehouseIds);
        await session.backend.call('setRole', {
          userId: member.userId,
          name: fields.name === initialValues.name ? null : fields.name,
          role: isRoleChanged ? fields.role : null,
          warehouseIds: isRoleChanged || areWarehousesChanged ? fields.warehouseIds : null,
        });
        return team.saved(fields.name ?? member.name);
      }
      await session.backend.call('inviteMember', {email, ...fields});
      return team.invitationSent(email);
    },
    getRefusedField: ({reason}) => (reason === 'emailInUse' ? 'email' : reason === 'lastAdmin' ? 'role' : undefined),
    onSaved(message) {
      navigation.goBack();
      showToast(message);
    },
  });

  const {role, email} = editor.values;
  const existingMember = findByEmail(email);
  const emailField = editor.bindField('email');
  const warehouseField = editor.bindField('warehouseIds');
  const nameInput = (
    <TextField label={team.name} isOptional={!member} autoCapitalize="words" {...editor.bindField('name')} />
  );
  const isSelfDemotion = member?.userId === session.member.userId && role !== member.role;
  return (
    <EditorSheet
      title={member?.name ?? team.inviteTitle}
      editor={editor}
      saveButton={member ? undefined : {label: team.sendInvitation}}>
      {isOffline && <Notice tone="warning" icon="cloud-off-outline" message={team.offline} />}
      {member?.active === false && (
        <Notice tone="neutral" icon="account-off-outline" message={team.deactivatedNotice} />
      )}
      {member ? (
        <>
          <Row gap="md">
            <Avatar name={member.name} />
            <Column isFlexible>
              <AppText selectable weight="medium">
                {member.email}
              </AppText>
            </Column>
          </Row>
          {nameInput}
        </>
      ) : (
        <FieldRow>
          <TextField
            {...emailField}
            autoFocus
            label={team.email}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            hint={existingMember ? team.alreadyMember(existingMember.name) : team.emailHint}
            error={existingMember?.active === false ? team.alreadyDeactivated(existingMember.name) : emailField.error}
          />
          {nameInput}
        </FieldRow>
      )}
      <SelectField
        label={team.role}
        choices={ROLE_CHOICES}
        hint={roleDescriptions[role]}
        {...editor.bindField('role')}
      />
      {isSelfDemotion && <Notice tone="warning" message={team.ownRoleHint} />}
      {needsWarehouses(role) ? (
        <Field
          label={team.warehouses}
          hint={team.warehousesHint}
          error={warehouseField.error && team.warehouseRequired}>
          {warehouses.map(({id, name}) => (
            <SwitchField
              key={id}
              label={name}
              value={warehouseField.value.includes(id)}
              onChange={() => warehouseField.onChange(xor(warehouseField.value, [id]))}
            />
          ))}
        </Field>
      ) : (
        <Notice tone="info" icon="warehouse" message={team.everyWarehouseHint} />
      )}
      {member && <MemberAccessCard member={member} />}
    </EditorSheet>
  );
}

export function MemberEditorSheet({route}: SheetScreenProps<'MemberEditor'>): ReactElement {
  const warehouses = useAssignedWarehouses();
  return (
    <QuerySheet title={team.title} query={useMembers()}>
      {members =>
        warehouses && (
          <MemberForm
            member={members.find(({userId}) => userId === route.params.userId)}
            members={members}
            warehouses={warehouses}
          />
        )
      }
    </QuerySheet>
  );
}
