import {
  focusManager,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { AppServices } from '@/contexts/ServicesContext';
import { createReportExporter } from '@/pdf/createReportExporter';
import { openStorage } from '@/storage/openStorage';
import type { Services } from '@/types/services';

import { removeOrphanFilesOnce } from './orphanRemoval';
import { queryKeys } from './queryClient';

/** Opens the storage and loads what every screen needs. */
export function useStartup(services: Services) {
  const queryClient = useQueryClient();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  const { data: deviceLocale } = useQuery({
    queryKey: queryKeys.deviceLocale,
    queryFn: services.getDeviceLocale,
    initialData: services.getDeviceLocale,
    refetchOnWindowFocus: 'always',
  });

  const servicesQuery = useQuery({
    queryKey: queryKeys.storage,
    queryFn: () => createAppServices(services),
    refetchOnWindowFocus: false,
  });
  const storage = servicesQuery.data?.storage;

  const profileQuery = useQuery({
    queryKey: queryKeys.profile,
    queryFn: storage ? () => storage.profile.loadProfile() : skipToken,
    notifyOnChangeProps: ['status', 'error'],
  });
  const languageQuery = useQuery({
    queryKey: queryKeys.languagePreference,
    queryFn: storage ? () => storage.profile.loadLanguagePreference() : skipToken,
  });

  const profileArchiving = useMutation({
    mutationFn: async () => storage?.profile.archiveUnreadableProfile(),
    onSuccess: () => profileQuery.refetch(),
  });

  const queries = [servicesQuery, profileQuery, languageQuery];
  const isReady = queries.every((query) => query.isSuccess);
  const failedQuery = queries.find((query) => query.isError);

  useEffect(() => {
    if (isReady && storage) void removeOrphanFilesOnce(queryClient, storage);
  }, [isReady, queryClient, storage]);

  return {
    deviceLocale,
    languagePreference: languageQuery.data ?? 'system',
    appServices: isReady ? servicesQuery.data : undefined,
    error: failedQuery?.error,
    retry: () => void failedQuery?.refetch(),
    archiveProfile: () => profileArchiving.mutate(),
  };
}

async function createAppServices(services: Services): Promise<AppServices> {
  const storage = await openStorage(services);
  return { ...services, storage, reportExporter: createReportExporter(services, storage.reports) };
}
