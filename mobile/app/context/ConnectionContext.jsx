import { useNetworkState } from 'expo-network';
import { createContext, useContext, useMemo } from 'react';

const ConnectionContext = createContext(null);

export function ConnectionProvider({ children }) {
  const isOnline = useNetworkState().isConnected !== false;
  const value = useMemo(() => ({ isOnline }), [isOnline]);
  return <ConnectionContext value={value}>{children}</ConnectionContext>;
}

export const useConnection = () => useContext(ConnectionContext);
