import * as z from 'zod/mini';

import { LOGO_LONG_EDGE_PX } from '@/constants/limits';
import { getLogoPath } from '@/domain/filePaths';
import { createQueue } from '@/storage/createQueue';
import {
  addFiles,
  discardFiles,
  discardTemporaryFile,
  importImage,
} from '@/storage/files/fileOperations';
import type { StorageContext } from '@/storage/StorageContext';
import type { InspectorProfile } from '@/types/profile';
import type { RelativePath } from '@/types/report';
import type { ResizeOptions } from '@/types/services';
import type { ProfileRepository } from '@/types/storage';

import { archiveUnreadableProfile, readProfile, writeProfile } from './storedProfile';

const LANGUAGE_KEY = 'language';
const languageSchema = z.catch(z.enum(['system', 'en', 'de']), 'system');

// PNG keeps a logo's transparency.
const LOGO_OPTIONS: ResizeOptions = { maxLongEdgePx: LOGO_LONG_EDGE_PX, format: 'png', quality: 1 };

export function createProfileRepository(context: StorageContext): ProfileRepository {
  const { fileStore, keyValueStore } = context;
  const enqueue = createQueue();

  function mergeProfile(changes: Partial<InspectorProfile>): Promise<void> {
    return enqueue(async () => {
      const oldProfile = await readProfile(keyValueStore);
      const newProfile = { ...oldProfile, ...changes };
      await writeProfile(keyValueStore, newProfile);
      if (oldProfile.logoUri !== null && oldProfile.logoUri !== newProfile.logoUri) {
        await discardFiles(fileStore, [oldProfile.logoUri]);
      }
    });
  }

  async function replaceLogo(pickedUri: string | null): Promise<RelativePath | null> {
    if (pickedUri === null) {
      await mergeProfile({ logoUri: null });
      return null;
    }
    const logoUri = getLogoPath(context.generateId());
    try {
      await addFiles(fileStore, [logoUri], async () => {
        await importImage(context, pickedUri, logoUri, LOGO_OPTIONS);
        await mergeProfile({ logoUri });
      });
      return logoUri;
    } finally {
      await discardTemporaryFile(fileStore, pickedUri);
    }
  }

  return {
    loadProfile: () => enqueue(() => readProfile(keyValueStore)),
    updateProfile: mergeProfile,
    replaceLogo: (pickedUri) => context.enqueueFileOperation(() => replaceLogo(pickedUri)),
    archiveUnreadableProfile: () => enqueue(() => archiveUnreadableProfile(keyValueStore)),
    loadLanguagePreference: () =>
      enqueue(async () => languageSchema.parse(await keyValueStore.getItem(LANGUAGE_KEY))),
    saveLanguagePreference: (preference) =>
      enqueue(() => keyValueStore.setItem(LANGUAGE_KEY, preference)),
  };
}
