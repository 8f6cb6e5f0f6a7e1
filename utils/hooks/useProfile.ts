import { useMutation, useQueryClient, useSuspenseQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useAutosaveQueue } from '@/contexts/SaveStatusContext';
import { useServices } from '@/contexts/ServicesContext';
import type { InspectorProfile, LanguagePreference, ProfileChanges } from '@/types/profile';

import { queryKeys } from './queryClient';
import { useErrorDialog } from './useErrorDialog';

const PROFILE_OWNER_ID = 'profile';

type EditableProfile = Required<ProfileChanges>;

/** Start-up has loaded the profile, so this never suspends. */
export function useProfile(): InspectorProfile {
  const { storage } = useServices();
  return useSuspenseQuery({
    queryKey: queryKeys.profile,
    queryFn: () => storage.profile.loadProfile(),
  }).data;
}

function useUpdateCachedProfile() {
  const queryClient = useQueryClient();
  return useCallback(
    (changes: Partial<InspectorProfile>) =>
      queryClient.setQueryData<InspectorProfile>(
        queryKeys.profile,
        (profile) => profile && { ...profile, ...changes },
      ),
    [queryClient],
  );
}

export function useSetProfileField() {
  const { storage } = useServices();
  const autosaveQueue = useAutosaveQueue();
  const updateCachedProfile = useUpdateCachedProfile();
  return useCallback(
    <Name extends keyof EditableProfile>(name: Name, value: EditableProfile[Name]) => {
      updateCachedProfile({ [name]: value });
      autosaveQueue.enqueue({
        ownerId: PROFILE_OWNER_ID,
        write: () => storage.profile.updateProfile({ [name]: value }),
      });
    },
    [autosaveQueue, storage, updateCachedProfile],
  );
}

export function useChangeLogo() {
  const { storage, imagePicker } = useServices();
  const updateCachedProfile = useUpdateCachedProfile();
  const showError = useErrorDialog();
  return useMutation({
    mutationFn: async (action: 'pick' | 'remove') => {
      const pickedUri = action === 'pick' ? await imagePicker.pickImage() : null;
      if (action === 'pick' && pickedUri === null) return;
      updateCachedProfile({ logoUri: await storage.profile.replaceLogo(pickedUri) });
    },
    onError: (error) => showError('logo', error),
  });
}

export function useLanguagePreference() {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  const autosaveQueue = useAutosaveQueue();
  const { data: preference } = useSuspenseQuery({
    queryKey: queryKeys.languagePreference,
    queryFn: () => storage.profile.loadLanguagePreference(),
  });

  function setPreference(newPreference: LanguagePreference) {
    queryClient.setQueryData(queryKeys.languagePreference, newPreference);
    autosaveQueue.enqueue({
      ownerId: PROFILE_OWNER_ID,
      write: () => storage.profile.saveLanguagePreference(newPreference),
    });
  }

  return { preference, setPreference };
}
