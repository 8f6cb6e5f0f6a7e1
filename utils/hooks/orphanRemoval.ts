import type { QueryClient } from '@tanstack/react-query';

import type { Storage } from '@/types/storage';

import { queryKeys } from './queryClient';

/** Runs once per launch; later calls wait for that run. A failure leaves the files for the next. */
export function removeOrphanFilesOnce(queryClient: QueryClient, storage: Storage): Promise<null> {
  return queryClient.fetchQuery({
    queryKey: queryKeys.orphanRemoval,
    queryFn: async () => {
      await storage.removeOrphanFiles().catch(() => undefined);
      return null;
    },
  });
}
