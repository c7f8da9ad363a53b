import {hasPermission, matchesSearch, ROLES, type Member, type Role} from '@cratewell/domain';
import {useState, type ReactElement} from 'react';

import {AddButton} from '../../components/AddButton';
import {Avatar} from '../../components/Avatar';
import {Badge, type BadgeProps} from '../../components/Badge';
import {DataList} from '../../components/DataList';
import {ExportMenu} from '../../components/ExportMenu';
import {FilterStrip} from '../../components/FilterStrip';
import {PickerChip} from '../../components/PickerDialog';
import {SearchField} from '../../components/SearchField';
import {Sheet} from '../../components/Sheet';
import {TotalsBar} from '../../components/TotalsBar';
import {roleNames} from '../../constants/strings/common';
import {team} from '../../constants/strings/team';
import {toListState} from '../../hooks/useLists';
import {useWarehouseName} from '../../hooks/useLookups';
import {useMember} from '../../hooks/useSessionState';
import type {SheetScreenProps} from '../../navigation/routes';
import {useMembers} from './useMembers';

const ROLE_FILTERS = [
  {value: null, label: team.allRoles},
  ...ROLES.map(role => ({value: role, label: roleNames[role]})),
];

function getStatusBadge({active}: Member): BadgeProps {
  return active ? {label: team.active, tone: 'success'} : {label: team.deactivated, tone: 'neutral'};
}

export function TeamSheet({navigation}: SheetScreenProps<'Team'>): ReactElement {
  const {userId: ownUserId} = useMember();
  const getWarehouseName = useWarehouseName();
  const query = useMembers();
  const [text, setText] = useState('');
  const [role, setRole] = useState<Role | null>(null);
  const members = query.data?.filter(
    member => (role === null || member.role === role) && matchesSearch(text, [member.name, member.email]),
  );
  const list = toListState(members, query);
  const activeCount = list.items.filter(member => member.active).length;

  const getName = ({userId, name}: Member): string => (userId === ownUserId ? team.ownName(name) : name);
  const describeWarehouses = (member: Member): string =>
    hasPermission(member.role, 'actInAllWarehouses')
      ? team.allWarehouses
      : member.warehouseIds.map(getWarehouseName).join(', ') || team.noWarehouses;

  return (
    <Sheet
      title={team.title}
      footer={members && <TotalsBar summary={team.summary(activeCount, members.length - activeCount)} />}>
      <FilterStrip
        search={<SearchField placeholder={team.search} value={text} onChange={setText} />}
        filters={
          <PickerChip<Role | null>
            title={team.role}
            choices={ROLE_FILTERS}
            value={role}
            onChange={setRole}
            isSelected={role !== null}
          />
        }
        actions={
          <>
            <ExportMenu
              list={list}
              table={{
                title: team.title,
                columns: [
                  {header: team.name, type: 'text', getValue: member => member.name},
                  {header: team.email, type: 'text', getValue: member => member.email},
                  {header: team.role, type: 'text', getValue: member => roleNames[member.role]},
                  {header: team.warehouses, type: 'text', getValue: describeWarehouses},
                  {header: team.status, type: 'text', getValue: member => getStatusBadge(member).label},
                ],
              }}
            />
            <AddButton label={team.invite} onPress={() => navigation.navigate('MemberEditor', {})} />
          </>
        }
      />
      <DataList
        list={list}
        isFiltered={text !== '' || role !== null}
        empty={{icon: 'account-multiple-outline', title: team.emptyTitle}}
        getKey={member => member.userId}
        getSummary={member => ({
          title: getName(member),
          details: [member.email, describeWarehouses(member)],
          badge: member.active ? {label: roleNames[member.role], tone: 'info'} : getStatusBadge(member),
        })}
        columns={[
          {header: '', width: 36, render: member => <Avatar name={member.name} />},
          {header: team.name, weight: 'medium', render: getName},
          {header: team.email, width: 250, color: 'textSecondary', render: member => member.email},
          {header: team.role, width: 120, render: member => roleNames[member.role]},
          {header: team.warehouses, color: 'textSecondary', render: describeWarehouses},
          {header: team.status, width: 100, render: member => <Badge {...getStatusBadge(member)} />},
        ]}
        onPress={({userId}) => navigation.navigate('MemberEditor', {userId})}
      />
    </Sheet>
  );
}
