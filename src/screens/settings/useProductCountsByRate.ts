import type {UseQueryResult} from '@tanstack/react-query';

import {useLocalQuery} from '../../hooks/useQueries';
import {countProductsByRate} from './taxRates';

export function useProductCountsByRate(): UseQueryResult<Map<number, number>> {
  return useLocalQuery(['productCountsByRate'], ['products'], countProductsByRate);
}
