import {getQuickCashAmounts} from '@cratewell/domain';
import {useEffect, useRef, type ReactElement} from 'react';
import {StyleSheet, TextInput} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button, ButtonRow} from '../../components/Button';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Row} from '../../components/Stack';
import {paymentMethodNames} from '../../constants/strings/common';
import {payment} from '../../constants/strings/pos';
import {colors, fonts, radii, spacing, textSizes} from '../../constants/theme';
import {useIsTablet} from '../../hooks/useWindowSize';
import {useFormat} from '../../hooks/useSessionState';
import {useOverlays} from '../../store/overlays';
import {setTenderText, type TenderEntry} from './tenderEntry';

export const TENDER_ICONS = {cash: 'cash', card: 'credit-card-outline', account: 'book-account-outline'} as const;

/** From this many characters, the row has room for one quick cash amount fewer. */
const LONG_AMOUNT_LENGTH = 10;
/** From this many characters, a phone's amount field has no room for its label. */
const LONG_INPUT_LENGTH = 7;

interface TenderInputProps {
  entry: TenderEntry;
  amountDue: number;
  onChange(entry: TenderEntry): void;
  onSubmit(): void;
}

/** The method, its amount and quick cash amounts. A hardware keyboard types into the amount. */
export function TenderInput({entry, amountDue, onChange, onSubmit}: TenderInputProps): ReactElement {
  const format = useFormat();
  const isTablet = useIsTablet();
  const inputRef = useRef<TextInput>(null);
  const isCovered = useOverlays(state => state.dialogIds.length > 0);
  const {method} = entry;
  const text = entry.texts[method] ?? '';
  const placeholder = format.formatMoneyInput(amountDue);
  const isLabelShown = isTablet || (text || placeholder).length < LONG_INPUT_LENGTH;
  const changeText = (newText: string): void => onChange(setTenderText(entry, newText));
  const cashAmountCount = (isTablet ? 3 : 2) - (format.formatMoney(amountDue).length >= LONG_AMOUNT_LENGTH ? 1 : 0);
  const cashAmounts =
    method === 'cash' ? getQuickCashAmounts(amountDue, format.currency).slice(0, cashAmountCount) : [];

  useEffect(() => {
    if (!isCovered) {
      inputRef.current?.focus();
    }
  }, [entry, isCovered]);

  return (
    <>
      <SegmentedControl
        isLarge={isTablet}
        choices={(['cash', 'card', 'account'] as const).map(value => ({
          value,
          label: paymentMethodNames[value],
          icon: isTablet ? TENDER_ICONS[value] : undefined,
        }))}
        value={method}
        onChange={newMethod => onChange({...entry, method: newMethod})}
      />
      <Row style={styles.amountBox}>
        <AppText color="textSecondary">{isLabelShown ? payment.amountLabels[method] : format.currencySymbol}</AppText>
        <TextInput
          ref={inputRef}
          aria-label={payment.amountLabels[method]}
          showSoftInputOnFocus={false}
          submitBehavior="submit"
          blurOnSubmit={false}
          placeholder={placeholder}
          placeholderTextColor={colors.textSecondary}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={onSubmit}
          style={[styles.amount, isTablet && styles.largeAmount]}
        />
      </Row>
      <ButtonRow>
        <Button
          isFlexible
          variant="tonal"
          label={cashAmounts.length > 0 ? payment.shortExact : payment.exact(format.formatMoney(amountDue))}
          onPress={() => changeText('')}
        />
        {cashAmounts.map(amount => (
          <Button
            key={amount}
            isFlexible
            variant="tonal"
            label={format.formatMoney(amount)}
            onPress={() => changeText(format.formatMoneyInput(amount))}
          />
        ))}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  amountBox: {
    paddingHorizontal: spacing.gutter,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  amount: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    padding: 0,
    textAlign: 'right',
    fontSize: textSizes.figure.fontSize,
    fontFamily: fonts.bold,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  largeAmount: {minHeight: 68, fontSize: textSizes.display.fontSize},
});
