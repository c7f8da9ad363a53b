import {useNavigation} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';

import {adjusting, counting} from '../../constants/strings/inventory';
import {getCountDraft, type CountDraft} from '../../database/countDraft';
import {getProductTotals, type ProductFilter} from '../../database/productStock';
import {useSession} from '../../hooks/contexts';
import {useAction, type Action} from '../../hooks/useAction';
import {useLocalQuery} from '../../hooks/useQueries';
import {useAccess, useMember} from '../../hooks/useSessionState';
import {requestConfirmation, showToast} from '../../store/overlays';
import {submitCountDraft} from '../../sync/stockCounts';

/** Reads the member's unsent count. `draft` is null when there is none. */
export function useCountDraft(): UseQueryResult<{draft: CountDraft | null}> {
  const {userId} = useMember();
  return useLocalQuery(['countDraft', userId], ['settings'], async sql => ({draft: await getCountDraft(sql, userId)}));
}

/** Returns the filter of the products that a count of `category` covers. Null is every category. */
export function getCountScope(category: string | null): ProductFilter {
  return {category, isTrackedOnly: true, isActiveOnly: true};
}

/** Returns the number of products in a count's scope; undefined while it loads. */
export function useCountScopeSize(category: string | null): number | undefined {
  return useLocalQuery(['countScope', category], ['products'], sql => getProductTotals(sql, getCountScope(category)), {
    keepsPreviousData: true,
  }).data?.productCount;
}

/** Asks, sends the count, and returns to the tabs. A manager's count applies at once. */
export function useSubmitCount(): Action<[draft: CountDraft, productCount: number]> {
  const navigation = useNavigation();
  const session = useSession();
  const canApply = useAccess()('review');
  return useAction(counting.submitAction, async (draft, productCount) => {
    const isConfirmed = await requestConfirmation({
      title: canApply ? counting.applyTitle : counting.sendTitle,
      message: counting.submitMessage(productCount),
      confirmLabel: canApply ? counting.apply : adjusting.submit,
    });
    if (isConfirmed) {
      await submitCountDraft(session, draft);
      navigation.navigate('Tabs', undefined, {pop: true});
      showToast(canApply ? counting.applied : adjusting.sent);
    }
  });
}
