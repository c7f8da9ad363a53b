import {getCurrencyDecimals} from '@cratewell/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Stack';
import {Touchable} from '../../components/Touchable';
import {payment} from '../../constants/strings/pos';
import {colors, radii, sizes} from '../../constants/theme';
import {useFormat} from '../../hooks/useSessionState';

const DELETE_KEY = 'delete';

/** Edits an amount's text without the soft keyboard. */
export function Keypad({text, onChange}: {text: string; onChange(text: string): void}): ReactElement {
  const {currency, decimalSeparator} = useFormat();
  const decimals = getCurrencyDecimals(currency);
  const keyRows = [
    ['1', '2', '3'],
    ['4', '5', '6'],
    ['7', '8', '9'],
    [decimals > 0 ? decimalSeparator : '00', '0', DELETE_KEY],
  ];

  function pressKey(key: string): void {
    const fraction = text.split(decimalSeparator)[1];
    if (key === DELETE_KEY) {
      onChange(text.slice(0, -1));
    } else if (fraction === undefined || (key !== decimalSeparator && fraction.length < decimals)) {
      onChange(text + key);
    }
  }

  return (
    <Column gap="sm" style={styles.keypad}>
      {keyRows.map(keys => (
        <Row key={keys[0]} style={styles.keyRow}>
          {keys.map(key => (
            <Touchable
              key={key}
              aria-label={key === DELETE_KEY ? payment.deleteDigit : key}
              onPress={() => pressKey(key)}
              style={styles.key}>
              {key === DELETE_KEY ? (
                <Icon name="backspace-outline" size={26} />
              ) : (
                <AppText size="figure">{key}</AppText>
              )}
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  keypad: {flexGrow: 1},
  keyRow: {flexGrow: 1, alignItems: 'stretch'},
  key: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
