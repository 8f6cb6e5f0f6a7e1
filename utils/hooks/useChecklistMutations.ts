import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDialog } from '@/contexts/DialogContext';
import { useAutosaveQueue } from '@/contexts/SaveStatusContext';
import { useServices } from '@/contexts/ServicesContext';
import { getStorageErrorCode } from '@/storage/StorageError';

import { useErrorDialog } from './useErrorDialog';
import { useReportCache } from './useReport';

export function useAddPhoto(reportId: string, checklistItemId: string) {
  const { t } = useTranslation();
  const { showDialog } = useDialog();
  const { storage, haptics } = useServices();
  const autosaveQueue = useAutosaveQueue();
  const cache = useReportCache(reportId);
  return useMutation({
    mutationFn: async (capturePhoto: () => Promise<string>) => {
      // The check item may still be waiting in the queue.
      await autosaveQueue.flush();
      return storage.reports.addPhoto(reportId, checklistItemId, await capturePhoto());
    },
    onSuccess: (photo) => {
      haptics.signalSuccess();
      cache.updateDetails((details) => ({ ...details, photos: [...details.photos, photo] }));
    },
    // A dialog also reaches the user who has already left the camera.
    onError: (error) => {
      haptics.signalWarning();
      const cause = getStorageErrorCode(error) === 'storage_full' ? 'storageFull' : 'notSaved';
      void showDialog({ title: t(`camera.${cause}.title`), message: t(`camera.${cause}.message`) });
    },
  });
}

export function useDeletePhoto(reportId: string, onDeleted: () => void) {
  const { storage } = useServices();
  const cache = useReportCache(reportId);
  const showError = useErrorDialog();
  return useMutation({
    mutationFn: (photoId: string) => storage.reports.deletePhoto(photoId),
    onSuccess: (_, photoId) => {
      onDeleted();
      cache.updateDetails((details) => ({
        ...details,
        photos: details.photos.filter(({ id }) => id !== photoId),
      }));
    },
    onError: (error) => showError('deletePhoto', error),
  });
}

export function useDeleteChecklistItem(reportId: string) {
  const { storage } = useServices();
  const autosaveQueue = useAutosaveQueue();
  const cache = useReportCache(reportId);
  const showError = useErrorDialog();
  return useMutation({
    mutationFn: async (itemId: string) => {
      await autosaveQueue.flush();
      await storage.reports.deleteChecklistItem(itemId);
    },
    onSuccess: (_, itemId) =>
      cache.updateDetails((details) => ({
        ...details,
        checklistItems: details.checklistItems.filter(({ id }) => id !== itemId),
        photos: details.photos.filter(({ checklistItemId }) => checklistItemId !== itemId),
      })),
    onError: (error) => showError('deleteItem', error),
  });
}
