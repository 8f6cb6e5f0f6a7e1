import type { ImagePicker } from '@/types/services';

import { createBlobUri } from './blobs';

export const imagePicker: ImagePicker = {
  pickImage: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.onchange = () => resolve(input.files?.[0] ? createBlobUri(input.files[0]) : null);
      input.oncancel = () => resolve(null);
      input.click();
    }),
};
