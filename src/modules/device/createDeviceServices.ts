import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';

import { version } from '../../../package.json';
import type { Services } from '../../models/services';
import { copyText } from './deviceClipboard';
import { deviceFiles } from './deviceFiles';
import { deviceHaptics } from './deviceHaptics';
import { deviceStorage } from './deviceStorage';

/** Also holds the splash screen until the app calls `hideSplashScreen`. */
export function createDeviceServices(): Services {
  SplashScreen.preventAutoHideAsync();
  return {
    storage: deviceStorage,
    files: deviceFiles,
    haptics: deviceHaptics,
    copyText,
    createId: () => randomUUID(),
    getTimestamp: () => new Date().toISOString(),
    hideSplashScreen: () => SplashScreen.hide(),
    appVersion: version,
  };
}
