import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

import { version } from './package.json';

const APPLICATION_ID = 'com.latchwire.app';

const IOS_PERMISSION_TEXTS = {
  en: {
    NSFaceIDUsageDescription:
      'Latchwire uses Face ID to unlock the controller passwords you stored.',
    NSLocalNetworkUsageDescription:
      'Latchwire finds and configures door controllers on the network you plug into.',
  },
  nl: {
    NSFaceIDUsageDescription:
      'Latchwire gebruikt Face ID om je opgeslagen controllerwachtwoorden te ontgrendelen.',
    NSLocalNetworkUsageDescription:
      'Latchwire zoekt en configureert deurcontrollers in het netwerk waarop je bent aangesloten.',
  },
};

/** The default of 6 MB holds only about 4,000 history records. */
const withLargerAsyncStorage: ConfigPlugin = (baseConfig) =>
  withGradleProperties(baseConfig, (gradleConfig) => {
    const { modResults } = gradleConfig;
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modResults,
      'AsyncStorage_db_size_in_MB',
      '50',
    );
    return gradleConfig;
  });

function readDiagnosticsEndpoint(): string | undefined {
  const endpoint = process.env.LATCHWIRE_DIAGNOSTICS_ENDPOINT?.trim();
  if (!endpoint) {
    return undefined;
  }
  if (!URL.canParse(endpoint) || new URL(endpoint).protocol !== 'https:') {
    throw new Error(`LATCHWIRE_DIAGNOSTICS_ENDPOINT must be an HTTPS URL, received "${endpoint}"`);
  }
  return new URL(endpoint).href;
}

const config: ExpoConfig = {
  name: 'Latchwire',
  slug: 'latchwire',
  scheme: 'latchwire',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  locales: {
    en: { ios: IOS_PERMISSION_TEXTS.en },
    nl: { ios: IOS_PERMISSION_TEXTS.nl },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    // Android 17 requires this one. The modules and libraries declare the others.
    permissions: ['android.permission.ACCESS_LOCAL_NETWORK'],
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.CHANGE_NETWORK_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/monochrome-icon.png',
      backgroundColor: '#4C3FCB',
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    deploymentTarget: '18.0',
    infoPlist: {
      ...IOS_PERMISSION_TEXTS.en,
      // The permission check publishes and browses `_latchwire._tcp`.
      NSBonjourServices: ['_latchwire._tcp', '_doorctl._tcp'],
    },
  },
  plugins: [
    'expo-router',
    'expo-secure-store',
    ['expo-localization', { supportedLocales: Object.keys(IOS_PERMISSION_TEXTS) }],
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#DDE7F0',
        dark: { image: './assets/brand/splash-icon-dark.png', backgroundColor: '#000000' },
      },
    ],
    [
      'expo-build-properties',
      {
        android: {
          minSdkVersion: 26,
          // The JSch and Bouncy Castle jars both contain these files.
          packagingOptions: { exclude: ['META-INF/versions/*/OSGI-INF/MANIFEST.MF'] },
        },
        // The iOS 27 SDK requires the scene lifecycle.
        ios: { enableSceneSupport: true },
      },
    ],
  ],
  experiments: { reactCompiler: true, typedRoutes: true },
  extra: { diagnosticsEndpoint: readDiagnosticsEndpoint() },
};

export default withLargerAsyncStorage(config);
