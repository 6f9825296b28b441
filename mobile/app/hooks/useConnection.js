import { useNetworkState } from 'expo-network';

/** The device counts as online until it says otherwise. */
export const useConnection = () => ({ isOnline: useNetworkState().isConnected !== false });
