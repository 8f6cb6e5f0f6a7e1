import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { imageResizer } from '@/adapters/imageResizer';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const OPTIONS = { maxLongEdgePx: 2048, format: 'jpeg', quality: 0.8 };

function createImage(width, height) {
  const saveAsync = jest.fn(async () => ({ uri: 'result.jpg', width, height }));
  return { width, height, saveAsync, release: jest.fn() };
}

function mockSourceImage(width, height) {
  const original = createImage(width, height);
  const resized = createImage(2048, 1536);
  const renderAsync = jest.fn().mockResolvedValueOnce(original).mockResolvedValueOnce(resized);
  const context = { renderAsync, resize: jest.fn(), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, original, resized };
}

test.each([
  [4032, 3024, { width: 2048 }],
  [3024, 4032, { height: 2048 }],
])('passes only the long edge for %i × %i px', async (width, height, expectedSize) => {
  const { context } = mockSourceImage(width, height);
  await imageResizer.resizeToFile('source.jpg', OPTIONS);
  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('returns the size of the resized image', async () => {
  mockSourceImage(4032, 3024);
  const result = await imageResizer.resizeToFile('source.jpg', OPTIONS);
  expect(result).toEqual({ uri: 'result.jpg', widthPx: 2048, heightPx: 1536 });
});

test('does not enlarge a small image', async () => {
  const { context } = mockSourceImage(800, 600);
  await imageResizer.resizeToFile('source.jpg', OPTIONS);
  expect(context.resize).not.toHaveBeenCalled();
});

test('saves in the requested format and quality', async () => {
  const { original } = mockSourceImage(800, 600);
  await imageResizer.resizeToFile('source.heic', { ...OPTIONS, format: 'png', quality: 1 });
  expect(original.saveAsync).toHaveBeenCalledWith({ format: 'png', compress: 1 });
});

test('releases the context and both images when saving fails', async () => {
  const { context, original, resized } = mockSourceImage(4032, 3024);
  resized.saveAsync.mockRejectedValue(new Error('ENOSPC'));
  await expect(imageResizer.resizeToFile('source.jpg', OPTIONS)).rejects.toThrow('ENOSPC');
  for (const { release } of [context, original, resized]) expect(release).toHaveBeenCalledTimes(1);
});

test('deletes the intermediate file of a base64 result', async () => {
  mockSourceImage(4032, 3024);
  const file = { base64: async () => 'QUJD', delete: jest.fn() };
  File.mockReturnValue(file);
  expect(await imageResizer.resizeToBase64('source.jpg', OPTIONS)).toBe('QUJD');
  expect(file.delete).toHaveBeenCalled();
});
