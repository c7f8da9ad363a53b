import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip as PaperChip} from 'react-native-paper';

import {colors, fonts, radii, sizes, spacing, textSizes} from '../constants/theme';
import {Icon, type IconName} from './Icon';
import {ScrollRow, type ScrollRowBackground} from './ScrollRow';

/** The touch target extends this far above and below the visible pill. */
const PILL_INSET = spacing.xs;

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({label, onPress, isSelected = false, icon}: ChipProps): ReactElement {
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <View>
      <View style={[styles.pill, isSelected && styles.selected]} />
      <PaperChip
        compact
        selected={isSelected}
        showSelectedCheck={false}
        accessibilityLabel={label}
        icon={icon && (() => <Icon name={icon} size={18} color={color} />)}
        onPress={() => onPress()}
        style={styles.chip}
        textStyle={[styles.label, {color: colors[color]}]}>
        {label}
      </PaperChip>
    </View>
  );
}

interface ChipRowProps {
  isInline?: boolean;
  background?: ScrollRowBackground;
  children: ReactNode;
}

/**
 * One line of chips that scrolls sideways, out to the edges of a parent with the gutter as padding.
 * With `isInline` it sits between other controls instead.
 */
export function ChipRow({isInline = false, background = 'page', children}: ChipRowProps): ReactElement {
  return (
    <ScrollRow
      background={background}
      style={isInline ? styles.inlineRow : styles.row}
      contentContainerStyle={[styles.rowContent, !isInline && styles.gutters]}>
      {children}
    </ScrollRow>
  );
}

export interface Choice<Value> {
  value: Value;
  label: string;
}

export function toChoices(records: readonly {id: string; name: string}[]): Choice<string>[] {
  return records.map(({id, name}) => ({value: id, label: name}));
}

/** Chips of which exactly one is selected. Place them in a `ChipRow` or a `Row`. */
export function ChoiceChips<Value>({
  choices,
  value,
  onChange,
}: {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}): ReactNode {
  return choices.map(choice => (
    <Chip
      key={String(choice.value)}
      label={choice.label}
      isSelected={choice.value === value}
      onPress={() => onChange(choice.value)}
    />
  ));
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    top: PILL_INSET,
    bottom: PILL_INSET,
    left: 0,
    right: 0,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.primaryRule,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  chip: {maxWidth: 260, borderRadius: radii.pill, backgroundColor: colors.transparent},
  label: {
    ...textSizes.body,
    fontFamily: fonts.medium,
    letterSpacing: 0,
    minWidth: sizes.touchTarget - 2 * spacing.sm,
    minHeight: 0,
    marginVertical: spacing.md,
    textAlign: 'center',
  },
  row: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter, marginVertical: -PILL_INSET},
  inlineRow: {flexGrow: 0, flexShrink: 1},
  rowContent: {gap: spacing.sm, alignItems: 'center'},
  gutters: {paddingHorizontal: spacing.gutter},
});
