import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, spacing, type ColorName} from '../constants/theme';
import {AppText} from './AppText';
import {Badge, type BadgeProps} from './Badge';
import {Icon, type IconName} from './Icon';
import {MetaText} from './MetaText';
import {Column, Row} from './Stack';
import {Touchable} from './Touchable';

export interface RowSummary {
  title: string;
  details?: readonly ReactNode[];
  amount?: string;
  amountColor?: ColorName;
  /** Under the amount: a status, or a quieter figure. */
  badge?: BadgeProps | null;
  amountDetail?: string;
  icon?: IconName;
  /** A control at the right edge. */
  accessory?: ReactNode;
}

/** A ruled row of two lines, with the amount on the right. */
export function ListRow({title, details, amount, amountColor, badge, amountDetail, icon, accessory, onPress}: RowSummary & {onPress?(): void}): ReactElement {
  const hasSecondLine = details?.some(Boolean) || Boolean(amountDetail) || (badge && amount !== undefined);
  const content = (
    <>
      {icon && <Icon name={icon} size={24} color="primary" />}
      <Column gap="xs" isFlexible>
        <Row gap="md" style={styles.firstLine}>
          <AppText size="label" weight="medium" numberOfLines={2} style={styles.flexible}>
            {title}
          </AppText>
          {amount === undefined ? (
            badge && <Badge {...badge} />
          ) : (
            <AppText size="label" weight="bold" color={amountColor}>
              {amount}
            </AppText>
          )}
        </Row>
        {hasSecondLine && (
          <Row>
            <MetaText parts={details ?? []} numberOfLines={2} style={styles.flexible} />
            {amountDetail !== undefined && <MetaText parts={[amountDetail]} />}
            {badge && amount !== undefined && <Badge {...badge} />}
          </Row>
        )}
      </Column>
      {accessory}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md, borderBottomWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface},
  firstLine: {alignItems: 'flex-start'},
  flexible: {flex: 1},
});
