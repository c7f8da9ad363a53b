import {getExpectedCash} from '@cratewell/domain';
import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {ActionBar, QuerySheet, ScrollContent, Sheet} from '../../components/Sheet';
import {Column} from '../../components/Stack';
import {IconRow, ValueRows} from '../../components/ValueRow';
import {exporting} from '../../constants/strings/common';
import {shiftForms, shiftReport} from '../../constants/strings/wholesale';
import {colors, radii, spacing, tones} from '../../constants/theme';
import type {CurrentShift} from '../../database/shifts';
import {renderShiftReport} from '../../documents/shiftDocument';
import {
  describeLateChanges,
  describeShiftStatus,
  getShiftSections,
  listShiftDetails,
  type ShiftSection,
} from '../../format/shifts';
import {useSession} from '../../hooks/contexts';
import {useDocumentActions} from '../../hooks/useDocumentActions';
import {useIsTablet, useIsWide} from '../../hooks/useWindowSize';
import {useMemberName, useWarehouseName} from '../../hooks/useLookups';
import {useFormat} from '../../hooks/useSessionState';
import type {SheetScreenProps} from '../../navigation/routes';
import type {PrintableDocument} from '../../services/types';
import {CloseShiftDialog} from './shiftDialogs';
import {useShift} from './useShifts';

const REPORT_WIDTH = 1280;

function SectionCard({section: {title, rows}, children}: {section: ShiftSection; children?: ReactNode}): ReactNode {
  return (
    rows.length > 0 && (
      <Card title={title}>
        <ValueRows values={rows} />
        {children}
      </Card>
    )
  );
}

function StatusPanel({shift}: {shift: CurrentShift}): ReactElement {
  const format = useFormat();
  const {label, tone} = describeShiftStatus(shift, format);
  const {color, background} = tones[tone];
  const {closing} = shift;
  return (
    <Column gap="xs" style={[styles.statusPanel, {backgroundColor: colors[background]}]}>
      <AppText size="display" weight="bold" color={color}>
        {label}
      </AppText>
      <AppText color={color}>
        {closing
          ? shiftReport.comparison(format.formatMoney(closing.countedCash), format.formatMoney(getExpectedCash(shift)))
          : shiftReport.openMessage}
      </AppText>
    </Column>
  );
}

function ShiftReport({shift}: {shift: CurrentShift}): ReactElement {
  const session = useSession();
  const format = useFormat();
  const isTablet = useIsTablet();
  const isWide = useIsWide();
  const {sharePdf, print} = useDocumentActions();
  const [isCounting, setIsCounting] = useState(false);
  const names = {getMemberName: useMemberName(), warehouseName: useWarehouseName()(shift.warehouseId)};
  const details = listShiftDetails(shift, names, format);
  const {drawer, tenders, cashMovements} = getShiftSections(shift, format);
  const lateChanges = describeLateChanges(shift, format);
  const note = shift.closing?.note;
  const renderReport = (): PrintableDocument => renderShiftReport(shift, details, session.business, format);

  const drawerCards = (
    <>
      <SectionCard section={drawer} />
      <SectionCard section={cashMovements} />
    </>
  );
  const buttons = shift.closing ? (
    <>
      <Button
        isFlexible
        variant="outline"
        icon="printer-outline"
        label={exporting.print}
        isBusy={print.isRunning}
        onPress={() => print.run(renderReport)}
      />
      <Button
        isFlexible
        icon="share-variant-outline"
        label={exporting.sharePdf}
        isBusy={sharePdf.isRunning}
        onPress={() => sharePdf.run(renderReport)}
      />
    </>
  ) : (
    <Button isFlexible label={shiftForms.closeShift} onPress={() => setIsCounting(true)} />
  );

  return (
    <Sheet title={shiftReport.title} footer={<ActionBar>{buttons}</ActionBar>}>
      <ScrollContent maxWidth={REPORT_WIDTH}>
        <Column style={isTablet && styles.columns}>
          <Column isFlexible={isTablet}>
            <StatusPanel shift={shift} />
            {shift.hasUnsentChanges && (
              <Notice tone="warning" icon="cloud-off-outline" message={shiftReport.unsynced} />
            )}
            {lateChanges && <Notice tone="info" message={lateChanges} />}
            <SectionCard section={{title: shiftReport.details, rows: details}}>
              {note && <IconRow icon="note-text-outline" text={note} />}
            </SectionCard>
            {!isWide && drawerCards}
          </Column>
          {isWide && <Column isFlexible>{drawerCards}</Column>}
          <Column isFlexible={isTablet}>
            {tenders.map(section => (
              <SectionCard key={section.title} section={section} />
            ))}
          </Column>
        </Column>
      </ScrollContent>
      {isCounting && <CloseShiftDialog shift={shift} onClose={() => setIsCounting(false)} />}
    </Sheet>
  );
}

export function ShiftReportSheet({route}: SheetScreenProps<'ShiftReport'>): ReactElement {
  return (
    <QuerySheet title={shiftReport.title} query={useShift(route.params.shiftId)}>
      {shift => <ShiftReport shift={shift} />}
    </QuerySheet>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', alignItems: 'flex-start'},
  statusPanel: {padding: spacing.gutter, borderRadius: radii.card},
});
