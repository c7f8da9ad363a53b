import {toUnits} from '@cratewell/domain';
import {isEqual} from 'es-toolkit';
import {memo, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {ChoiceChips} from '../../../components/Chip';
import {Field} from '../../../components/fields/Field';
import {NumberField} from '../../../components/fields/NumberField';
import {IconButton} from '../../../components/IconButton';
import {MetaText} from '../../../components/MetaText';
import {Column, Row} from '../../../components/Stack';
import {Stepper} from '../../../components/Stepper';
import {cartText} from '../../../constants/strings/pos';
import {orderDocument, orderEditor} from '../../../constants/strings/purchasing';
import {colors, sizes, spacing} from '../../../constants/theme';
import {describeLineUnit} from '../../../format/lines';
import {useFormat} from '../../../hooks/useSessionState';
import {useHasInlineControls} from '../../../widgets/LineEntrySheet';
import {changePack, getLastCost, getLineTotal, type EditorLine} from './editorLines';

/** In points at normal text size. */
const INLINE_COST_WIDTH = 132;

interface EditorLineRowProps {
  line: EditorLine;
  supplierId: string | null;
  qtyError?: string;
  costError?: string;
  onChange(line: EditorLine): void;
}

function LineRow({line, supplierId, qtyError, costError, onChange}: EditorLineRowProps): ReactElement {
  const format = useFormat();
  const {fontScale} = useWindowDimensions();
  const isInline = useHasInlineControls();
  const lastCost = getLastCost(line, supplierId);
  const packChoices = [
    {value: null, label: line.unit},
    ...line.packs.map(({id, name, unitCount}) => ({
      value: id,
      label: describeLineUnit({packName: name, unitCount, unit: line.unit}, format),
    })),
  ];
  const units = toUnits({qty: line.qtyOrdered, unitCount: line.unitCount});

  function choosePack(packId: string | null): void {
    onChange(changePack(line, line.packs.find(pack => pack.id === packId) ?? null, supplierId));
  }

  const removeButton = (
    <IconButton
      icon="trash-can-outline"
      label={orderEditor.removeLine(line.name)}
      onPress={() => onChange({...line, qtyOrdered: 0})}
    />
  );
  const lineTotal = (
    <AppText size="label" weight="bold">
      {format.formatMoney(getLineTotal(line))}
    </AppText>
  );
  return (
    <Column gap="sm" style={[styles.row, isInline && styles.inlineRow]}>
      <Column gap="xs" isFlexible={isInline}>
        <Row gap="md" style={styles.topAligned}>
          <AppText size="label" weight="medium" numberOfLines={2} style={styles.flexible}>
            {line.name}
          </AppText>
          {!isInline && lineTotal}
        </Row>
        <Row>
          <MetaText
            style={styles.flexible}
            parts={[
              line.sku,
              line.packId !== null && cartText.unitsInPacks(format.formatQty(units)),
              lastCost !== null && orderEditor.lastCost(format.formatMoney(lastCost)),
            ]}
          />
          {!isInline && <View style={styles.stackedRemove}>{removeButton}</View>}
        </Row>
        {line.packs.length > 0 && (
          <Row style={styles.packs}>
            <ChoiceChips choices={packChoices} value={line.packId} onChange={choosePack} />
          </Row>
        )}
      </Column>
      <Row style={styles.topAligned}>
        <Field label={orderDocument.quantity} error={qtyError}>
          <View style={styles.stepper}>
            <Stepper
              name={line.name}
              value={line.qtyOrdered}
              onChange={qtyOrdered => onChange({...line, qtyOrdered})}
            />
          </View>
        </Field>
        <Column isFlexible={!isInline} style={isInline && {width: INLINE_COST_WIDTH * fontScale}}>
          <NumberField
            kind="money"
            label={orderEditor.costPer(line.packName ?? line.unit)}
            value={line.unitCost}
            error={costError}
            onChange={unitCost => onChange({...line, unitCost})}
          />
        </Column>
        {isInline && <View style={styles.inlineTotal}>{lineTotal}</View>}
        {isInline && <View style={styles.inlineRemove}>{removeButton}</View>}
      </Row>
    </Column>
  );
}

/** The form copies its values on every change, so props are compared by content. */
export const EditorLineRow = memo(LineRow, isEqual);

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  inlineRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.gutter},
  inlineTotal: {
    minWidth: 104,
    minHeight: sizes.touchTarget,
    marginTop: spacing.lg,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  topAligned: {alignItems: 'flex-start'},
  flexible: {flex: 1},
  packs: {flexWrap: 'wrap', paddingTop: spacing.xs},
  stepper: {paddingVertical: 2},
  inlineRemove: {paddingTop: spacing.lg, marginRight: -spacing.sm},
  stackedRemove: {marginVertical: -spacing.sm, marginRight: -spacing.md},
});
