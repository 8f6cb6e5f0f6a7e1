import { launchImageLibraryAsync } from 'expo-image-picker';

import type { ImagePicker } from '@/types/services';

export const imagePicker: ImagePicker = {
  // The system picker runs outside the app and needs no permission.
  async pickImage() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    return assets?.[0]?.uri ?? null;
  },
};
