import { QueryClient } from '@tanstack/react-query';

const FRESH_MS = 60_000;

/**
 * Keeps the server's replies. A call is made once, also offline, so that its failure can be told
 * at once. What is on screen is asked for again when the connection returns.
 */
export const createQueryClient = (overrides) =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: FRESH_MS,
        refetchOnReconnect: true,
        refetchOnWindowFocus: false,
        // Comparing a hundred roads point by point would cost more than drawing them.
        structuralSharing: false,
        ...overrides,
      },
      mutations: { networkMode: 'always', ...overrides },
    },
  });
