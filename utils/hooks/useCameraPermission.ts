import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';

import { queryKeys } from './queryClient';

/** Asks once when the camera opens, and reads again when the user returns from the settings. */
export function useCameraPermission() {
  const { camera } = useServices();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: queryKeys.cameraPermission,
    queryFn: () =>
      queryClient.getQueryData(queryKeys.cameraPermission)
        ? camera.getPermission()
        : camera.requestPermission(),
    refetchOnWindowFocus: 'always',
    gcTime: 0,
  });
}
