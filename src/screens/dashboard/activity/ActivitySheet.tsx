import {getBusinessDate, QUERIES, type AuditEvent} from '@cratewell/domain';
import {useState, type ReactElement} from 'react';

import {AppText} from '../../../components/AppText';
import {toChoices} from '../../../components/Chip';
import {DataList} from '../../../components/DataList';
import {Dialog} from '../../../components/Dialog';
import {ExportMenu} from '../../../components/ExportMenu';
import {FilterStrip} from '../../../components/FilterStrip';
import type {IconName} from '../../../components/Icon';
import {PickerChip} from '../../../components/PickerDialog';
import {Sheet} from '../../../components/Sheet';
import type {TableColumn} from '../../../components/Table';
import {ValueRow, ValueRows} from '../../../components/ValueRow';
import {activity} from '../../../constants/strings/activity';
import type {ExportColumn} from '../../../documents/tableExport';
import {useRemoteList} from '../../../hooks/useLists';
import {useMemberName, useMemberProfiles, usePriceLists} from '../../../hooks/useLookups';
import {useFormat} from '../../../hooks/useSessionState';
import {describeEvent, type ActivityContext} from './describeEvent';

type EventType = AuditEvent['type'];

const EVENT_ICONS: Record<EventType, IconName> = {
  price: 'tag-outline',
  cost: 'calculator-variant-outline',
  creditLimit: 'account-cash-outline',
  role: 'account-key-outline',
  override: 'shield-key-outline',
  paymentReversal: 'cash-refund',
  billVoid: 'receipt-text-remove-outline',
  submittedForMember: 'cloud-upload-outline',
  settings: 'cog-outline',
};

const TYPE_CHOICES = [
  {value: undefined, label: activity.allKinds},
  ...Object.entries(activity.kindNames).map(([type, label]) => ({value: type as EventType, label})),
];

function useActivityContext(): ActivityContext {
  const priceLists = usePriceLists();
  return {
    format: useFormat(),
    getMemberName: useMemberName(),
    getPriceListName: priceListId => priceLists.find(({id}) => id === priceListId)?.name ?? '',
  };
}

function joinFacts(event: AuditEvent, context: ActivityContext): string {
  return describeEvent(event, context)
    .facts.map(({label, value}) => `${label}: ${value}`)
    .join('; ');
}

function buildTableColumns(context: ActivityContext): TableColumn<AuditEvent>[] {
  return [
    {
      header: activity.when,
      width: 150,
      color: 'textSecondary',
      render: event => context.format.formatDateTime(event.createdAt),
    },
    {header: activity.who, width: 140, render: event => context.getMemberName(event.userId)},
    {header: activity.what, weight: 'medium', render: event => describeEvent(event, context).title},
    {header: activity.changes, render: event => joinFacts(event, context)},
  ];
}

function buildExportColumns(context: ActivityContext): ExportColumn<AuditEvent>[] {
  const {format, getMemberName} = context;
  return [
    {header: activity.date, type: 'date', getValue: event => getBusinessDate(event.createdAt, format.timeZone)},
    {header: activity.time, type: 'text', getValue: event => format.formatTime(event.createdAt)},
    {header: activity.who, type: 'text', getValue: event => getMemberName(event.userId)},
    {header: activity.what, type: 'text', getValue: event => describeEvent(event, context).title},
    {header: activity.changes, type: 'text', getValue: event => joinFacts(event, context)},
  ];
}

function EventDialog({
  event,
  context,
  onClose,
}: {
  event: AuditEvent;
  context: ActivityContext;
  onClose(): void;
}): ReactElement {
  const {title, facts} = describeEvent(event, context);
  return (
    <Dialog title={activity.kindNames[event.type]} onClose={onClose}>
      <AppText size="label" weight="medium">
        {title}
      </AppText>
      <ValueRow label={activity.who} value={context.getMemberName(event.userId)} />
      <ValueRow label={activity.when} value={context.format.formatDateTime(event.createdAt)} />
      <ValueRows values={facts} />
    </Dialog>
  );
}

export function ActivitySheet(): ReactElement {
  const context = useActivityContext();
  const memberChoices = toChoices(useMemberProfiles());
  const [type, setType] = useState<EventType>();
  const [userId, setUserId] = useState<string>();
  const [openEvent, setOpenEvent] = useState<AuditEvent | null>(null);
  const list = useRemoteList(QUERIES.auditEvents({where: {type, userId}}));
  return (
    <Sheet
      title={activity.title}
      actions={
        <ExportMenu
          variant="header"
          list={list}
          table={{title: activity.title, columns: buildExportColumns(context)}}
        />
      }>
      <FilterStrip
        filters={
          <>
            <PickerChip
              title={activity.kind}
              choices={TYPE_CHOICES}
              value={type}
              onChange={setType}
              isSelected={type !== undefined}
            />
            <PickerChip<string | undefined>
              title={activity.who}
              choices={[{value: undefined, label: activity.everyone}, ...memberChoices]}
              value={userId}
              onChange={setUserId}
              isSelected={userId !== undefined}
            />
          </>
        }
      />
      <DataList
        list={list}
        getKey={event => event.id}
        getSummary={event => ({
          icon: EVENT_ICONS[event.type],
          title: describeEvent(event, context).title,
          details: [
            context.getMemberName(event.userId),
            `${context.format.formatDateTime(event.createdAt)}\n${joinFacts(event, context)}`,
          ],
        })}
        columns={buildTableColumns(context)}
        onPress={event => setOpenEvent(event)}
        isFiltered={type !== undefined || userId !== undefined}
        empty={{icon: 'history', title: activity.emptyTitle, message: activity.emptyMessage}}
      />
      {openEvent && <EventDialog event={openEvent} context={context} onClose={() => setOpenEvent(null)} />}
    </Sheet>
  );
}
