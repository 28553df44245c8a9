import 'react-native-get-random-values';
import { Linking } from 'react-native';
import { getVersion } from 'react-native-device-info';
import { v4 as createUuid } from 'uuid';

export const system = {
  createId: () => createUuid(),
  getCurrentDate: () => new Date(),
  getAppVersion: () => getVersion(),
  openUrl: (url) => Linking.openURL(url),
};
