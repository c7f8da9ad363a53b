import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';

import {spacing} from '../constants/theme';
import {useIsWide} from '../hooks/useWindowSize';
import {AppText} from './AppText';
import {Card} from './Card';
import {DataList, type DataListProps} from './DataList';
import {ActionBar, Sheet, type SheetProps} from './Sheet';
import {Column, Row} from './Stack';

/** At normal text size. */
const SUMMARY_PANE_WIDTH = 360;

interface DetailSheetProps<Item> extends Pick<SheetProps, 'title' | 'actions'> {
  /** Cards: on the left in a wide window, and above the rows otherwise. */
  summary: ReactNode;
  /** Less important cards: under `summary` in a wide window, and after the rows otherwise. */
  details?: ReactNode;
  /** The main buttons, pinned at the bottom. Make them `isFlexible`. */
  buttons?: ReactNode;
  listTitle: string;
  listAccessory?: ReactNode;
  listProps: Omit<DataListProps<Item>, 'header' | 'footer'>;
}

/** Any detail sheet: a summary beside or above its lines or history. */
export function DetailSheet<Item>({
  summary,
  details,
  buttons,
  listTitle,
  listAccessory,
  listProps,
  ...sheetProps
}: DetailSheetProps<Item>): ReactElement {
  const {fontScale} = useWindowDimensions();
  if (useIsWide()) {
    return (
      <Sheet {...sheetProps}>
        <Row gap="gutter" isFlexible style={styles.panes}>
          <Column style={{width: SUMMARY_PANE_WIDTH * fontScale}}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.summaryCards}>
              {summary}
              {details}
            </ScrollView>
            {buttons && <Row>{buttons}</Row>}
          </Column>
          <Card isFlush title={listTitle} accessory={listAccessory} style={styles.flexible}>
            <DataList {...listProps} />
          </Card>
        </Row>
      </Sheet>
    );
  }
  const header = (
    <Column style={styles.header}>
      {summary}
      <Row style={styles.listTitle}>
        <AppText role="heading" size="label" weight="bold" color="primary" style={styles.flexible}>
          {listTitle}
        </AppText>
        {listAccessory}
      </Row>
    </Column>
  );
  return (
    <Sheet {...sheetProps} footer={buttons && <ActionBar>{buttons}</ActionBar>}>
      <DataList
        {...listProps}
        header={header}
        footer={details ? <Column style={styles.footer}>{details}</Column> : null}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  panes: {alignItems: 'stretch', padding: spacing.gutter},
  summaryCards: {gap: spacing.md},
  flexible: {flex: 1},
  header: {padding: spacing.gutter, paddingBottom: spacing.sm},
  footer: {padding: spacing.gutter},
  listTitle: {minHeight: 36},
});
