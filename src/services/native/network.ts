import NetInfo from '@react-native-community/netinfo';

import type {NetworkService} from '../types';

// The sync loop finds out whether the server responds, so NetInfo need not probe a third party's host.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network: NetworkService = {
  // `isConnected` is null while it is unknown.
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
