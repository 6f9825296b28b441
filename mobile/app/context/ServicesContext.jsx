import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';
import { createQueryClient } from '../api/queryClient';
import { useConnection } from '../hooks/useConnection';

const ServicesContext = createContext(null);

/** The backend's `services`, and the store of their replies. */
export function ServicesProvider({ services, queryOptions, children }) {
  const [client] = useState(() => createQueryClient(queryOptions));
  const { isOnline } = useConnection();
  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export const useServices = () => useContext(ServicesContext);
