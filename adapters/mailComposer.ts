import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import type { MailComposer } from '@/types/services';

export const mailComposer: MailComposer = {
  isAvailable: () => isAvailableAsync(),
  async composeMail({ recipients, subject, body, attachmentUri }) {
    // The result is not passed on: Android reports "sent" even after a cancel.
    await composeAsync({ recipients, subject, body, attachments: [attachmentUri] });
  },
};
