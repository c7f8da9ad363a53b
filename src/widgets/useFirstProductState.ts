import {useNavigation} from '@react-navigation/native';

import type {EmptyStateProps} from '../components/EmptyState';
import {cartText, pos} from '../constants/strings/pos';
import {useAccess} from '../hooks/useSessionState';

/** The empty state of a business without products, with buttons for those who may add them. */
export function useFirstProductState(): EmptyStateProps {
  const navigation = useNavigation();
  const state = {icon: 'package-variant', title: pos.firstProductTitle} as const;
  if (!useAccess()('editProducts')) {
    return {...state, message: pos.firstProductWaitMessage};
  }
  return {
    ...state,
    message: pos.firstProductMessage,
    actions: [
      {label: cartText.addProduct, icon: 'plus', onPress: () => navigation.navigate('ProductEditor', {})},
      {
        label: pos.importProducts,
        icon: 'file-table-outline',
        onPress: () => navigation.navigate('Import', {type: 'products'}),
      },
    ],
  };
}
