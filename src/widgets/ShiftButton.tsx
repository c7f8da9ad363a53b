import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

import {Button} from '../components/Button';
import {IconButton} from '../components/IconButton';
import {shiftForms, shiftText} from '../constants/strings/wholesale';
import {useIsTablet} from '../hooks/useWindowSize';
import {useOpenShiftId} from '../hooks/useOpenShiftId';
import {useBusiness} from '../hooks/useSessionState';
import {OpenShiftDialog} from './OpenShiftDialog';

/** Opens a shift, or leads to the open one. It is absent until the business opens its first shift. */
export function ShiftButton(): ReactElement | null {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isShiftOpen = useOpenShiftId() !== null;
  const hasPostedShifts = useBusiness(business => business.changeSeqByCollection.shifts !== undefined);
  if (!isShiftOpen && !hasPostedShifts) {
    return null;
  }
  const button = {
    icon: isShiftOpen ? 'cash-register' : 'cash-lock',
    variant: 'outline',
    label: isShiftOpen ? shiftText.shift : shiftForms.openShift,
    onPress: () => (isShiftOpen ? navigation.navigate('Shifts') : setIsDialogOpen(true)),
  } as const;
  return (
    <>
      {isTablet ? <Button {...button} /> : <IconButton {...button} />}
      {isDialogOpen && <OpenShiftDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
