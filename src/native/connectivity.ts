import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../services/connectivity';

// By default the library polls a third-party URL on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  // An unknown state counts as online, so that requests are attempted.
  addListener: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
