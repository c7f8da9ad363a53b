import {hasPermission} from '@cratewell/domain';
import {useState, type ReactElement} from 'react';

import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip, toChoices} from '../../components/Chip';
import {DetailSheet} from '../../components/DetailSheet';
import {ExportMenu} from '../../components/ExportMenu';
import {MetaText} from '../../components/MetaText';
import {PickerChip} from '../../components/PickerDialog';
import {Skeleton} from '../../components/Skeleton';
import {ValueRow} from '../../components/ValueRow';
import {shiftForms, shiftReport, shiftText} from '../../constants/strings/wholesale';
import type {CurrentShift} from '../../database/shifts';
import {useMemberProfiles, useWarehouseName} from '../../hooks/useLookups';
import {useAccess, useFormat, useMember} from '../../hooks/useSessionState';
import type {SheetScreenProps} from '../../navigation/routes';
import {WAITING_BADGE} from '../../widgets/badges';
import {OpenShiftDialog} from '../../widgets/OpenShiftDialog';
import {CashMovementDialog, CloseShiftDialog} from './shiftDialogs';
import {useOpenShift, useShiftList} from './useShifts';
import {useShiftTables} from './useShiftTables';

/** A dialog keeps its own shift, which stops being the open one as soon as the closing is queued. */
type ShiftDialog = {kind: 'open'} | {kind: 'cashMovement' | 'close'; shift: CurrentShift};

/** `shift` is undefined while it loads, and null when none is open. */
function OwnShiftCard({shift}: {shift: CurrentShift | null | undefined}): ReactElement {
  const format = useFormat();
  const getWarehouseName = useWarehouseName();
  if (shift === undefined) {
    return <Skeleton rowCount={2} />;
  }
  if (shift === null) {
    return (
      <Card title={shiftText.ownShift}>
        <AppText size="figure" weight="bold">
          {shiftText.noOpenShift}
        </AppText>
        <AppText color="textSecondary">{shiftText.noOpenShiftMessage}</AppText>
      </Card>
    );
  }
  const {saleCount, cashIn, cashOut} = shift.totals;
  const badge = shift.hasUnsentChanges ? <Badge {...WAITING_BADGE} /> : <Badge label={shiftText.open} tone="info" />;
  return (
    <Card title={shiftText.ownShift} accessory={badge}>
      <AppText size="figure" weight="bold">
        {shiftText.saleCount(saleCount)}
      </AppText>
      <MetaText
        parts={[shiftText.since(format.formatDateTime(shift.occurredAt)), getWarehouseName(shift.warehouseId)]}
      />
      <ValueRow label={shiftReport.float} value={format.formatMoney(shift.openingFloat)} />
      <ValueRow label={shiftReport.directions.in} value={format.formatMoney(cashIn)} />
      <ValueRow label={shiftReport.directions.out} value={format.formatMoney(cashOut)} />
    </Card>
  );
}

export function ShiftsSheet({navigation}: SheetScreenProps<'Shifts'>): ReactElement {
  const {userId} = useMember();
  const canReview = useAccess()('review');
  const profiles = useMemberProfiles();
  const openShift = useOpenShift();
  const [dialog, setDialog] = useState<ShiftDialog | null>(null);
  const [chosenUserId, setChosenUserId] = useState<string | null>(null);
  const [isOpenOnly, setIsOpenOnly] = useState(false);
  const list = useShiftList(canReview ? chosenUserId : userId, isOpenOnly);
  const {columns, getSummary, exportTable} = useShiftTables();
  const closeDialog = (): void => setDialog(null);
  const showReport = (shift: CurrentShift): void => navigation.navigate('ShiftReport', {shiftId: shift.id});

  const buttons = openShift ? (
    <>
      <Button
        isFlexible
        variant="outline"
        label={shiftForms.cashMovement}
        onPress={() => setDialog({kind: 'cashMovement', shift: openShift})}
      />
      <Button isFlexible label={shiftForms.closeShift} onPress={() => setDialog({kind: 'close', shift: openShift})} />
    </>
  ) : (
    openShift === null && <Button isFlexible label={shiftForms.openShift} onPress={() => setDialog({kind: 'open'})} />
  );

  const filters = (
    <>
      <PickerChip
        title={shiftText.member}
        choices={[
          {value: null, label: shiftText.everyone},
          ...toChoices(profiles.filter(profile => hasPermission(profile.role, 'sell'))),
        ]}
        value={chosenUserId}
        isSelected={chosenUserId !== null}
        onChange={setChosenUserId}
      />
      <Chip label={shiftText.open} isSelected={isOpenOnly} onPress={() => setIsOpenOnly(!isOpenOnly)} />
    </>
  );

  return (
    <>
      <DetailSheet
        title={shiftText.title}
        actions={<ExportMenu variant="header" list={list} table={exportTable} />}
        summary={<OwnShiftCard shift={openShift} />}
        buttons={buttons}
        listTitle={canReview ? shiftText.allShifts : shiftText.ownShifts}
        listAccessory={canReview && filters}
        listProps={{
          list,
          columns,
          getSummary,
          getKey: shift => shift.id,
          onPress: showReport,
          isFiltered: chosenUserId !== null || isOpenOnly,
          empty: {icon: 'cash-register', title: shiftText.emptyTitle, message: shiftText.emptyMessage},
        }}
      />
      {dialog?.kind === 'open' && <OpenShiftDialog onClose={closeDialog} />}
      {dialog?.kind === 'cashMovement' && <CashMovementDialog shift={dialog.shift} onClose={closeDialog} />}
      {dialog?.kind === 'close' && (
        <CloseShiftDialog shift={dialog.shift} onClose={closeDialog} onCounted={() => showReport(dialog.shift)} />
      )}
    </>
  );
}
