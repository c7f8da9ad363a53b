import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {Button} from '../components/Button';
import {IconButton} from '../components/IconButton';
import {shiftText} from '../constants/strings/wholesale';
import {useIsTablet} from '../hooks/useWindowSize';
import {useOpenShiftId} from '../hooks/useOpenShiftId';
import {useBusiness} from '../hooks/useSessionState';

/** Leads to the Shifts sheet, and says whether a shift is open. It is absent until the business opens its first shift. */
export function ShiftButton(): ReactElement | null {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const isShiftOpen = useOpenShiftId() !== null;
  const hasPostedShifts = useBusiness(business => business.changeSeqByCollection.shifts !== undefined);
  if (!isShiftOpen && !hasPostedShifts) {
    return null;
  }
  const button = {
    icon: isShiftOpen ? 'cash-register' : 'cash-lock',
    variant: 'outline',
    label: isShiftOpen ? shiftText.shift : shiftText.noShift,
    onPress: () => navigation.navigate('Shifts'),
  } as const;
  return isTablet ? <Button {...button} /> : <IconButton {...button} />;
}
