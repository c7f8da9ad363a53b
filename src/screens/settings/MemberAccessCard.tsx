import type {Member} from '@cratewell/domain';
import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FieldRow} from '../../components/fields/Field';
import {team} from '../../constants/strings/team';
import {useSession} from '../../hooks/contexts';
import {useAction} from '../../hooks/useAction';
import {requestConfirmation, showToast} from '../../store/overlays';

/** The actions that apply at once, whatever the form holds. */
export function MemberAccessCard({member: {userId, name, email, role, active}}: {member: Member}): ReactElement {
  const {backend, member: ownMember} = useSession();

  const resendInvitation = useAction(team.inviteAction, async () => {
    await backend.call('inviteMember', {email, role});
    showToast(team.invitationSent(email));
  });
  const deactivateMember = useAction(team.deactivateAction, async () => {
    const isConfirmed = await requestConfirmation({
      title: team.deactivateTitle(name),
      message: userId === ownMember.userId ? team.deactivateSelfMessage : team.deactivateMessage,
      confirmLabel: team.deactivate,
      isDestructive: true,
    });
    if (isConfirmed) {
      await backend.call('setRole', {userId, active: false});
      showToast(team.deactivatedToast(name));
    }
  });
  const reactivateMember = useAction(team.reactivateAction, async () => {
    await backend.call('setRole', {userId, active: true});
    showToast(team.reactivatedToast(name));
  });

  return (
    <Card title={team.access}>
      {active ? (
        <FieldRow>
          <Button
            variant="outline"
            icon="email-outline"
            label={team.resend}
            isBusy={resendInvitation.isRunning}
            onPress={resendInvitation.run}
          />
          <Button
            variant="outline"
            icon="account-off-outline"
            label={team.deactivate}
            isBusy={deactivateMember.isRunning}
            onPress={deactivateMember.run}
          />
        </FieldRow>
      ) : (
        <Button
          variant="outline"
          icon="account-check-outline"
          label={team.reactivate}
          isBusy={reactivateMember.isRunning}
          onPress={reactivateMember.run}
        />
      )}
    </Card>
  );
}
