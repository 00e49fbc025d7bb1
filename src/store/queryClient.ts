import { QueryClient } from '@tanstack/react-query';

// The api layer reports being offline itself, so nothing is paused for it here.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always', gcTime: 0 } },
});
