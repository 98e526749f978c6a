import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

import { version } from './package.json';

const NAVY = '#10293F';

/** Holds 20,000 edges with room for recovery copies. AsyncStorage's default is 6 MB. */
const ANDROID_DATABASE_SIZE_MB = 200;

/** A development build loads its bundle from Metro, so it alone keeps INTERNET. */
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

const config: ExpoConfig = {
  name: 'Eaveline',
  slug: 'eaveline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.eaveline',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.eaveline',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: NAVY,
    },
    blockedPermissions: [
      ...(isDevelopmentBuild ? [] : ['android.permission.INTERNET']),
      'android.permission.VIBRATE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 240, backgroundColor: NAVY },
    ],
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
  ],
  experiments: { reactCompiler: true },
};

export default withGradleProperties(config, (gradleConfig) => {
  gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    gradleConfig.modResults,
    'AsyncStorage_db_size_in_MB',
    String(ANDROID_DATABASE_SIZE_MB),
  );
  return gradleConfig;
});
