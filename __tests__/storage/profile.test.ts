import { restartStorage, startStorage } from '@/test/startStorage';

async function loadProfileAfterRestart(device) {
  const { profile } = await restartStorage(device);
  return profile.loadProfile();
}

test('a fresh install has an empty profile', async () => {
  const { profile } = await startStorage();
  expect(await profile.loadProfile()).toMatchObject({ name: '', company: '', logoUri: null });
});

test('overlapping changes all survive a restart', async () => {
  const { device, profile } = await startStorage();
  const [logoUri] = await Promise.all([
    profile.replaceLogo(device.createTemporaryImage()),
    profile.updateProfile({ name: 'Daniel Roth' }),
    profile.updateProfile({ calibrationDate: '2026-03-12' }),
  ]);
  const expected = { logoUri, name: 'Daniel Roth', calibrationDate: '2026-03-12' };
  expect(await loadProfileAfterRestart(device)).toMatchObject(expected);
});

test('a change that would make the profile unreadable is not stored', async () => {
  const { device, profile } = await startStorage();
  await expect(profile.updateProfile({ name: undefined })).rejects.toThrow();
  expect(await loadProfileAfterRestart(device)).toMatchObject({ name: '' });
});

test('a logo is stored as a PNG with a long edge of 512 px', async () => {
  const { device, profile } = await startStorage();
  const logoUri = await profile.replaceLogo(device.createTemporaryImage());
  expect(device.readImage(device.getUri(logoUri))).toEqual({
    widthPx: 384,
    heightPx: 512,
    format: 'png',
  });
});

test('a new logo deletes the previous one', async () => {
  const { device, profile } = await startStorage();
  await profile.replaceLogo(device.createTemporaryImage());
  const logoUri = await profile.replaceLogo(device.createTemporaryImage());
  expect(device.listStoredFiles()).toEqual([logoUri]);
});

test('removing the logo deletes its file', async () => {
  const { device, profile } = await startStorage();
  await profile.replaceLogo(device.createTemporaryImage());
  await profile.replaceLogo(null);
  expect((await loadProfileAfterRestart(device)).logoUri).toBeNull();
  expect(device.listStoredFiles()).toEqual([]);
});

test('the language preference survives a restart', async () => {
  const { device, profile } = await startStorage();
  await profile.saveLanguagePreference('de');
  expect(await (await restartStorage(device)).profile.loadLanguagePreference()).toBe('de');
});

test.each([undefined, 'fr'])('the stored language %s reads as system', async (language) => {
  const { device, profile } = await startStorage();
  device.storedValues.set('language', language);
  expect(await profile.loadLanguagePreference()).toBe('system');
});
