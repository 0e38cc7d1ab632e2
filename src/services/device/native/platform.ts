import { Platform } from 'react-native';
import type { DevicePlatform } from '../types';

function getDeviceName(): string {
  if (Platform.OS !== 'android') return 'iPhone';
  const { Manufacturer, Model } = Platform.constants;
  const includesManufacturer = Model.toLowerCase().startsWith(Manufacturer.toLowerCase());
  const name = includesManufacturer ? Model : `${Manufacturer} ${Model}`;
  return name.charAt(0).toUpperCase() + name.slice(1);
}

export const platform: DevicePlatform = {
  os: Platform.OS === 'android' ? 'android' : 'ios',
  deviceName: getDeviceName(),
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};
