import {uniq} from 'es-toolkit';

import type {Choice} from '../../../components/Chip';
import {expenses} from '../../../constants/strings/expenses';
import {listCachedExpenseCategories} from '../../../database/expenses';
import {useLocalQuery} from '../../../hooks/useQueries';

/** Returns `knownCategories`, those of the expenses that this device has seen, and the suggested ones, by name. */
export function useExpenseCategories(knownCategories: readonly string[] = []): Choice<string>[] {
  const {data: cachedCategories = []} = useLocalQuery(['expenseCategories'], ['expenses'], listCachedExpenseCategories);
  return uniq([...knownCategories, ...cachedCategories, ...expenses.suggestedCategories])
    .sort((a, b) => a.localeCompare(b))
    .map(category => ({value: category, label: category}));
}
