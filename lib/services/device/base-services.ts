import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import type { BaseServices } from '../interfaces';
import { openSqliteConnection } from './sqlite-connection';
import { systemClock } from './system-clock';

export const baseServices: BaseServices = {
  clock: systemClock,
  keyValueStore: AsyncStorage,
  openSqlConnection: () => openSqliteConnection('vooluvaht.db'),
  getDeviceLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
};
