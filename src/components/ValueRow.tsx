import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {ColorName} from '../constants/theme';
import type {LabelledValue} from '../format/LabelledValue';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Row} from './Stack';

interface ValueRowProps {
  label: string;
  value: string;
  color?: ColorName;
  /** `strong` is for a document's total, and `grand` for the amount to pay. */
  emphasis?: 'strong' | 'grand';
}

/** A label with its figure on the right. A long label wraps without moving the figure. */
export function ValueRow({label, value, color = 'text', emphasis}: ValueRowProps): ReactElement {
  const size = emphasis === 'grand' ? 'heading' : emphasis === 'strong' ? 'title' : 'body';
  const weight = emphasis ? 'bold' : 'regular';
  return (
    <Row gap="md" style={styles.row}>
      <AppText size={size} weight={weight} color={emphasis ? 'text' : 'textSecondary'} style={styles.label}>
        {label}
      </AppText>
      <AppText size={size} weight={color === 'text' ? weight : 'bold'} color={color} align="right" style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

export function ValueRows({values}: {values: readonly LabelledValue[]}): ReactElement[] {
  return values.map(({label, value, isEmphasized}, index) => (
    <ValueRow key={index} label={label} value={value} emphasis={isEmphasized ? 'strong' : undefined} />
  ));
}

/** One fact after an icon, such as a phone number. */
export function IconRow({icon, text}: {icon: IconName; text: string}): ReactElement {
  return (
    <Row style={styles.row}>
      <Icon name={icon} color="textSecondary" />
      <AppText selectable style={styles.label}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
  label: {flex: 1},
  value: {maxWidth: '65%'},
});
