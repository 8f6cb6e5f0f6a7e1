import { recordHandoff } from '@/dev/control/handoffs';
import { getSwitches } from '@/dev/control/switches';
import type { MailComposer, Sharing } from '@/types/services';

import { getBlob } from './blobs';

export const mailComposer: MailComposer = {
  isAvailable: async () => !getSwitches().isMailUnavailable,
  async composeMail({ attachmentUri, ...message }) {
    recordHandoff({ kind: 'mail', fileName: downloadFile(attachmentUri), ...message });
  },
};

export const sharing: Sharing = {
  sharePdf: async (uri) => recordHandoff({ kind: 'share', fileName: downloadFile(uri) }),
  async savePdf(uri) {
    recordHandoff({ kind: 'save', fileName: downloadFile(uri) });
    return true;
  },
};

/** Returns the stored file's name, which is the one that a recipient sees. */
function downloadFile(uri: string): string {
  const file = getBlob(uri);
  if (!(file instanceof File)) throw new Error(`uri "${uri}" is not a stored file.`);
  const link = document.createElement('a');
  link.href = uri;
  link.download = file.name;
  link.click();
  return file.name;
}
