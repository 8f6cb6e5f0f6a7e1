import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { Services } from '@/types/services';

import { AndroidDatePicker } from './AndroidDatePicker';
import { camera } from './camera';
import { openDatabase } from './database';
import { getDeviceLocale } from './deviceLocale';
import { fileStore } from './fileStore';
import { haptics } from './haptics';
import { HtmlViewer } from './HtmlViewer';
import { imagePicker } from './imagePicker';
import { imageResizer } from './imageResizer';
import { IosDatePicker } from './IosDatePicker';
import { keyValueStore } from './keyValueStore';
import { mailComposer } from './mailComposer';
import { pdfPrinter } from './pdfPrinter';
import { sharing } from './sharing';

export function createDeviceServices(): Services {
  return {
    openDatabase,
    keyValueStore,
    fileStore,
    camera,
    imagePicker,
    imageResizer,
    pdfPrinter,
    HtmlViewer,
    DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
    mailComposer,
    sharing,
    haptics,
    getDeviceLocale,
    generateId: randomUUID,
  };
}
