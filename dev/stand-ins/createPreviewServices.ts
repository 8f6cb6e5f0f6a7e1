import { randomUUID } from 'expo-crypto';

import { keyValueStore } from '@/adapters/keyValueStore';
import type { Services } from '@/types/services';

import { openAppDatabase } from './appDatabase';
import { camera } from './camera';
import { DatePicker } from './DatePicker';
import { getPreviewLocale } from './deviceLocale';
import { openFileStore } from './fileStore';
import { HtmlViewer } from './HtmlViewer';
import { imagePicker } from './imagePicker';
import { imageResizer } from './imageResizer';
import { mailComposer, sharing } from './mailAndSharing';
import { pdfPrinter } from './pdfPrinter';
import { limitFileStore, limitKeyValueStore } from './storageFull';

export async function createPreviewServices(): Promise<Services> {
  return {
    openDatabase: openAppDatabase,
    keyValueStore: limitKeyValueStore(keyValueStore),
    fileStore: limitFileStore(await openFileStore()),
    camera,
    imagePicker,
    imageResizer,
    pdfPrinter,
    HtmlViewer,
    DatePicker,
    mailComposer,
    sharing,
    haptics: { signalSelection() {}, signalSuccess() {}, signalWarning() {} },
    getDeviceLocale: getPreviewLocale,
    generateId: randomUUID,
  };
}
