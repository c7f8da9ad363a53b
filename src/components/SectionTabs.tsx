import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors, sizes, spacing} from '../constants/theme';
import {AppText} from './AppText';
import type {Choice} from './Chip';
import {ScrollRow} from './ScrollRow';
import {Touchable} from './Touchable';

interface SectionTabsProps<Value> {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A row of tabs under the header, for a screen that holds several lists. */
export function SectionTabs<Value>({choices, value, onChange}: SectionTabsProps<Value>): ReactElement {
  const {left, right} = useSafeAreaInsets();
  return (
    <ScrollRow
      role="tablist"
      background="surface"
      style={styles.row}
      contentContainerStyle={{paddingLeft: left + spacing.xs, paddingRight: right + spacing.xs}}>
      {choices.map(choice => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="tab"
            aria-label={choice.label}
            aria-selected={isSelected}
            onPress={() => onChange(choice.value)}
            style={[styles.tab, isSelected && styles.selected]}>
            <AppText weight="medium" color={isSelected ? 'primary' : 'textSecondary'}>
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderColor: colors.primaryRule,
    backgroundColor: colors.surface,
  },
  tab: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingTop: 3,
    paddingHorizontal: spacing.md,
    borderBottomWidth: 3,
    borderColor: colors.transparent,
  },
  selected: {borderColor: colors.primary},
});
