import { Button, View } from 'react-native';

import type { DatePickerProps, DeviceLocale, HtmlViewerProps } from '@/types/services';

import { createFakeCamera } from './createFakeCamera';
import { createFakeDevice } from './createFakeDevice';

export const PICKED_DATE = '2026-12-24';

/** The fake device with every service that the screens use. */
export function createFakePhone(deviceLocale: DeviceLocale) {
  const device = createFakeDevice();
  const services = {
    ...device.services,
    camera: createFakeCamera(device),
    imagePicker: { pickImage: jest.fn(async () => device.createTemporaryImage()) },
    // The PDF holds the printed HTML, so that tests can read what an exported file shows.
    pdfPrinter: { printHtml: jest.fn(async (html) => device.createTemporaryFile(html, 'pdf')) },
    mailComposer: { isAvailable: jest.fn(async () => true), composeMail: jest.fn(async () => {}) },
    sharing: { sharePdf: jest.fn(async () => {}), savePdf: jest.fn(async () => true) },
    haptics: { signalSelection: jest.fn(), signalSuccess: jest.fn(), signalWarning: jest.fn() },
    HtmlViewer: FakeHtmlViewer,
    DatePicker: FakeDatePicker,
    getDeviceLocale: () => deviceLocale,
  };
  return { ...device, services };
}

export type FakePhone = ReturnType<typeof createFakePhone>;

function FakeHtmlViewer({ accessibilityLabel }: HtmlViewerProps) {
  return <View aria-label={accessibilityLabel} />;
}

function FakeDatePicker({ onConfirm }: DatePickerProps) {
  return <Button title="Pick date" onPress={() => onConfirm(PICKED_DATE)} />;
}
