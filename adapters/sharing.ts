import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Sharing } from '@/types/services';

const PDF_MIME_TYPE = 'application/pdf';

export const sharing: Sharing = {
  sharePdf,
  // Many Android share sheets have no target that saves a file.
  savePdf: Platform.OS === 'android' ? saveToPickedDirectory : saveThroughShareSheet,
};

function sharePdf(uri: string): Promise<void> {
  return shareAsync(uri, { mimeType: PDF_MIME_TYPE });
}

async function saveThroughShareSheet(uri: string): Promise<boolean> {
  await sharePdf(uri);
  return false;
}

async function saveToPickedDirectory(uri: string): Promise<boolean> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    const pdf = new File(uri);
    const bytes = await pdf.bytes();
    // Two reports can share a name. `createFile` numbers the second, which `copy` cannot do.
    directory.createFile(pdf.name, PDF_MIME_TYPE).write(bytes);
    return true;
  } catch (error) {
    return isPickerCancellation(error) ? false : saveThroughShareSheet(uri);
  }
}

function isPickerCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED';
}
