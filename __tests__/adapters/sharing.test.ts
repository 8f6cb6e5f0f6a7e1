import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { sharing } from '@/adapters/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  File: jest.fn(() => ({ name: 'report.pdf', bytes: async () => Uint8Array.of(37) })),
}));

const URI = 'file:///documents/report.pdf';

beforeEach(() => jest.clearAllMocks());

test('shares with the PDF MIME type', async () => {
  await sharing.sharePdf(URI);
  expect(shareAsync).toHaveBeenCalledWith(URI, { mimeType: 'application/pdf' });
});

if (Platform.OS === 'ios') {
  test('saves through the share sheet, whose outcome is unknown', async () => {
    expect(await sharing.savePdf(URI)).toBe(false);
    expect(shareAsync).toHaveBeenCalled();
  });
} else {
  test('writes a new file in the picked directory', async () => {
    const write = jest.fn();
    const createFile = jest.fn(() => ({ write }));
    Directory.pickDirectoryAsync.mockResolvedValue({ createFile });
    expect(await sharing.savePdf(URI)).toBe(true);
    expect(createFile).toHaveBeenCalledWith('report.pdf', 'application/pdf');
    expect(write).toHaveBeenCalledWith(Uint8Array.of(37));
  });

  test('does nothing after the directory picker is cancelled', async () => {
    const cancellation = Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
    Directory.pickDirectoryAsync.mockRejectedValue(cancellation);
    expect(await sharing.savePdf(URI)).toBe(false);
    expect(shareAsync).not.toHaveBeenCalled();
  });

  test('opens the share sheet when the directory refuses the file', async () => {
    const createFile = () => {
      throw new Error('file could not be created');
    };
    Directory.pickDirectoryAsync.mockResolvedValue({ createFile });
    expect(await sharing.savePdf(URI)).toBe(false);
    expect(shareAsync).toHaveBeenCalled();
  });
}
