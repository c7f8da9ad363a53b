import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText} from '../components/AppText';
import {ButtonRow} from '../components/Button';
import {ActionBar, Sheet, type SheetProps} from '../components/Sheet';
import {SidePane} from '../components/SidePane';
import {Column} from '../components/Stack';
import {ToastHost} from '../components/ToastHost';
import {ValueRow} from '../components/ValueRow';
import {colors, spacing} from '../constants/theme';
import type {LabelledValue} from '../format/LabelledValue';
import {useIsShort, useIsWide} from '../hooks/useWindowSize';

const SIDE_PANE_WIDTH = 360;
/** In points at normal text size. */
const MIN_LINES_WIDTH = 400;
/** In points at normal text size. */
const MIN_INLINE_CONTROLS_WIDTH = 660;

interface LineEntrySheetProps extends Pick<SheetProps, 'title' | 'actions'> {
  /** The scan field and any banners, which stay above the lines. */
  strip: ReactNode;
  /** In the side pane if there is one, and before the lines otherwise. */
  summary: ReactNode;
  /** Under `summary` in the side pane, and after the lines otherwise. */
  details?: ReactNode;
  total?: LabelledValue;
  /** Pinned at the bottom. Make them `isFlexible`. */
  buttons: ReactNode;
  /** Returns the scrolling lines, with `header` before them and `footer` after them. */
  renderLines(header: ReactElement | null, footer: ReactElement | null): ReactNode;
}

/** True in a wide window, and for a phone on its side, whose lines need the whole height. */
export function useHasSidePane(): boolean {
  const {width, fontScale} = useWindowDimensions();
  const isWide = useIsWide();
  const isShort = useIsShort();
  return isWide || (isShort && width - SIDE_PANE_WIDTH >= MIN_LINES_WIDTH * fontScale);
}

/** True when a line of a `LineEntrySheet` has room for its controls beside its name. */
export function useHasInlineControls(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width - (useHasSidePane() ? SIDE_PANE_WIDTH : 0) >= MIN_INLINE_CONTROLS_WIDTH * fontScale;
}

/** A sheet in which a document's lines are scanned: an order, a delivery or a transfer. */
export function LineEntrySheet({
  strip,
  summary,
  details,
  total,
  buttons,
  renderLines,
  ...sheetProps
}: LineEntrySheetProps): ReactElement {
  const hasSidePane = useHasSidePane();
  const header = <Column style={[styles.section, styles.header]}>{summary}</Column>;
  const footer = details ? <Column style={styles.section}>{details}</Column> : null;
  const actionBar = buttons && (
    <ActionBar>
      {total && (
        <View style={styles.total}>
          <AppText size="caption" color="textSecondary">
            {total.label}
          </AppText>
          <AppText size="title" weight="bold">
            {total.value}
          </AppText>
        </View>
      )}
      {buttons}
    </ActionBar>
  );
  return (
    <Sheet {...sheetProps} hasOwnToastHost footer={!hasSidePane && actionBar}>
      <View style={styles.panes}>
        <Column gap="none" isFlexible>
          {strip}
          {hasSidePane ? renderLines(null, null) : renderLines(header, footer)}
          <ToastHost />
        </Column>
        {hasSidePane && (
          <SidePane
            width={SIDE_PANE_WIDTH}
            footer={
              buttons && (
                <>
                  {total && <ValueRow emphasis="strong" label={total.label} value={total.value} />}
                  <ButtonRow>{buttons}</ButtonRow>
                </>
              )
            }>
            {summary}
            {details}
          </SidePane>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row'},
  section: {padding: spacing.gutter},
  header: {borderBottomWidth: 1, borderColor: colors.divider},
  total: {flexGrow: 1},
});
