import * as z from 'zod/mini';

import { assertTextLimit } from '@/storage/assertTextLimit';
import { StorageError } from '@/storage/StorageError';
import type { InspectorProfile } from '@/types/profile';
import type { KeyValueStore } from '@/types/services';

const PROFILE_KEY = 'profile';

const profileSchema = z.object({
  id: z.string(),
  name: z.string(),
  company: z.string(),
  qualification: z.string(),
  logoUri: z.nullable(z.string()),
  instrumentMake: z.string(),
  instrumentModel: z.string(),
  instrumentSerial: z.string(),
  calibrationDate: z.nullable(z.iso.date()),
});

const EMPTY_PROFILE: InspectorProfile = {
  id: 'profile',
  name: '',
  company: '',
  qualification: '',
  logoUri: null,
  instrumentMake: '',
  instrumentModel: '',
  instrumentSerial: '',
  calibrationDate: null,
};

export async function readProfile(store: KeyValueStore): Promise<InspectorProfile> {
  const json = await store.getItem(PROFILE_KEY);
  const profile = json === null ? EMPTY_PROFILE : parseProfile(json);
  if (!profile) {
    throw new StorageError('profile_unreadable', `Key "${PROFILE_KEY}" holds no valid profile.`);
  }
  return profile;
}

export async function writeProfile(store: KeyValueStore, profile: InspectorProfile): Promise<void> {
  // Storing a value that fails the schema would make the profile unreadable at the next start-up.
  const validProfile = profileSchema.parse(profile);
  for (const [fieldName, value] of Object.entries(validProfile)) {
    if (value !== null) assertTextLimit(fieldName, value, 'line');
  }
  await store.setItem(PROFILE_KEY, JSON.stringify(validProfile));
}

/** Leaves a readable profile and earlier archives as they are. */
export async function archiveUnreadableProfile(store: KeyValueStore): Promise<void> {
  const json = await store.getItem(PROFILE_KEY);
  if (json === null || parseProfile(json)) return;
  let index = 0;
  while ((await store.getItem(getArchiveKey(index))) !== null) index += 1;
  await store.setItem(getArchiveKey(index), json);
  await writeProfile(store, EMPTY_PROFILE);
}

export async function hasArchivedProfile(store: KeyValueStore): Promise<boolean> {
  return (await store.getItem(getArchiveKey(0))) !== null;
}

function getArchiveKey(index: number): string {
  return `unreadableProfile.${index}`;
}

function parseProfile(json: string): InspectorProfile | null {
  try {
    return profileSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
