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
  /** A mark at the right edge, such as a chevron. */
  accessory?: ReactNode;
  /** A control of its own beside the row, such as a stepper or a delete button. */
  action?: ReactNode;
}

/** A ruled row of two lines, with the amount on the right. */
export function ListRow({
  title,
  details,
  amount,
  amountColor,
  badge,
  amountDetail,
  icon,
  accessory,
  action,
  onPress,
}: RowSummary & {onPress?(): void}): ReactElement {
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
  return (
    <View style={[styles.row, Boolean(action) && styles.rowWithAction]}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  rowWithAction: {paddingRight: spacing.md},
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  firstLine: {alignItems: 'flex-start'},
  flexible: {flex: 1},
});
