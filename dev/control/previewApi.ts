import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteDatabaseAsync } from 'expo-sqlite';

import { DATABASE_NAME } from '@/adapters/database';
import { suspendAppDatabase } from '@/dev/stand-ins/appDatabase';
import { deleteAllFiles, listAllFiles } from '@/dev/stand-ins/fileStore';
import type { PreviewApi } from '@/dev/types';

import { getHandoffs } from './handoffs';
import { storeProfile, storeReports } from './storeData';
import { setSwitches } from './switches';

export const previewApi: PreviewApi = {
  storeReports,
  storeProfile,
  async resetData() {
    await suspendAppDatabase();
    await deleteDatabaseAsync(DATABASE_NAME);
    await AsyncStorage.clear();
    await deleteAllFiles();
  },
  setSwitches,
  listFiles: listAllFiles,
  getHandoffs,
};
