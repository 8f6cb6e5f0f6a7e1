import { buildProfile } from '@/test/builders';
import { startStorage } from '@/test/startStorage';

const PROFILE_UNREADABLE = { code: 'profile_unreadable' };

async function startWithProfile(json) {
  const storage = await startStorage();
  storage.device.storedValues.set('profile', json);
  return storage;
}

test.each(['', '{"name":', 'null', '{}', JSON.stringify(buildProfile({ calibrationDate: 'May' }))])(
  'loading %j rejects and keeps the value',
  async (json) => {
    const { device, profile } = await startWithProfile(json);
    await expect(profile.loadProfile()).rejects.toMatchObject(PROFILE_UNREADABLE);
    expect(device.storedValues.get('profile')).toBe(json);
  },
);

test('an update does not overwrite an unreadable profile', async () => {
  const { device, profile } = await startWithProfile('{');
  await expect(profile.updateProfile({ name: 'A' })).rejects.toMatchObject(PROFILE_UNREADABLE);
  expect(device.storedValues.get('profile')).toBe('{');
});

test('archiving leaves an empty profile', async () => {
  const { profile } = await startWithProfile('{');
  await profile.archiveUnreadableProfile();
  expect(await profile.loadProfile()).toMatchObject({ name: '', logoUri: null });
});

test('each archived profile has its own key', async () => {
  const { device, profile } = await startWithProfile('first');
  await profile.archiveUnreadableProfile();
  device.storedValues.set('profile', 'second');
  await profile.archiveUnreadableProfile();
  expect(Object.fromEntries(device.storedValues)).toMatchObject({
    'unreadableProfile.0': 'first',
    'unreadableProfile.1': 'second',
  });
});

test('archiving leaves a readable profile as it is', async () => {
  const { profile } = await startWithProfile(JSON.stringify(buildProfile()));
  await profile.archiveUnreadableProfile();
  expect(await profile.loadProfile()).toEqual(buildProfile());
});
