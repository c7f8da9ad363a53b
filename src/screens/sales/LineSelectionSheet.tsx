import type {SalesLine} from '@cratewell/domain';
import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button, type ButtonProps} from '../../components/Button';
import {Card} from '../../components/Card';
import {MetaText} from '../../components/MetaText';
import {ActionBar, Sheet} from '../../components/Sheet';
import {Column, Row} from '../../components/Stack';
import {Stepper} from '../../components/Stepper';
import {VirtualList} from '../../components/VirtualList';
import {cartText} from '../../constants/strings/pos';
import {colors, radii, spacing} from '../../constants/theme';
import {describeLineUnit} from '../../format/lines';
import {useIsWide} from '../../hooks/useWindowSize';
import {useFormat} from '../../hooks/useSessionState';

export interface SelectableLine {
  line: SalesLine;
  lineIndex: number;
  qty: number;
  maxQty: number;
  details: readonly (string | false)[];
  warning?: string | false;
  /** A further control under the line. */
  option?: ReactNode;
}

interface LineSelectionSheetProps {
  title: string;
  listTitle: string;
  /** Buttons that set every quantity at once. */
  shortcuts: readonly ButtonProps[];
  lines: readonly SelectableLine[];
  onChangeQty(lineIndex: number, qty: number): void;
  summary: ReactNode;
  submitButton: ButtonProps;
}

function SelectableLineRow({
  item: {line, lineIndex, qty, maxQty, details, warning, option},
  onChangeQty,
}: Pick<LineSelectionSheetProps, 'onChangeQty'> & {item: SelectableLine}): ReactElement {
  const format = useFormat();
  return (
    <Column gap="none" style={styles.line}>
      <Row gap="md">
        <Column gap="none" isFlexible>
          <AppText size="label" weight="medium" numberOfLines={2}>
            {line.name}
          </AppText>
          <MetaText parts={[cartText.priceEach(format.formatMoney(line.unitPrice), describeLineUnit(line, format))]} />
          <MetaText parts={details} />
          {warning && <MetaText color="error" weight="medium" parts={[warning]} />}
        </Column>
        <Stepper
          key={lineIndex}
          isZeroValid
          name={line.name}
          value={qty}
          max={maxQty}
          onChange={newQty => onChangeQty(lineIndex, newQty)}
        />
      </Row>
      {option && <Column style={styles.option}>{option}</Column>}
    </Column>
  );
}

/** Chooses how much of each line of a document to invoice or to return. */
export function LineSelectionSheet({
  title,
  listTitle,
  shortcuts,
  lines,
  onChangeQty,
  summary,
  submitButton,
}: LineSelectionSheetProps): ReactElement {
  const isWide = useIsWide();
  const button = <Button isFlexible variant="commit" {...submitButton} />;
  const list = (
    <Card
      isFlush
      title={listTitle}
      accessory={shortcuts.map(shortcut => (
        <Button key={shortcut.label} variant="text" {...shortcut} />
      ))}
      style={[styles.flexible, !isWide && styles.edgeToEdge]}>
      <VirtualList
        data={lines}
        keyExtractor={item => String(item.lineIndex)}
        renderItem={({item}) => <SelectableLineRow item={item} onChangeQty={onChangeQty} />}
        ListFooterComponent={isWide ? null : <Column style={styles.padded}>{summary}</Column>}
      />
    </Card>
  );
  return isWide ? (
    <Sheet title={title}>
      <Row gap="gutter" isFlexible style={[styles.panes, styles.padded]}>
        {list}
        <Column style={styles.summaryPane}>
          <ScrollView keyboardShouldPersistTaps="handled">
            <Column>{summary}</Column>
          </ScrollView>
          <Row>{button}</Row>
        </Column>
      </Row>
    </Sheet>
  ) : (
    <Sheet title={title} footer={<ActionBar>{button}</ActionBar>}>
      {list}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  option: {
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.primaryTint,
  },
  flexible: {flex: 1},
  edgeToEdge: {borderWidth: 0, borderRadius: 0},
  padded: {padding: spacing.gutter},
  panes: {alignItems: 'stretch'},
  summaryPane: {width: 380},
});
