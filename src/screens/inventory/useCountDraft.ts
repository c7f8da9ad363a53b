import {useNavigation} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';

import {adjusting, counting} from '../../constants/strings/inventory';
import {getCountDraft, type CountDraft} from '../../database/countDraft';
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
