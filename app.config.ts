import type { ExpoConfig } from 'expo/config';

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

/** JSch loads its algorithms by class name, and refers to optional libraries that the app lacks. */
const R8_RULES = `
-keep class com.jcraft.jsch.** { *; }
-dontwarn com.sun.jna.**
-dontwarn javax.naming.**
-dontwarn org.apache.logging.log4j.**
-dontwarn org.ietf.jgss.**
-dontwarn org.newsclub.net.unix.**
-dontwarn org.slf4j.**
`;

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
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/monochrome-icon.png',
      backgroundColor: '#4C3FCB',
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    deploymentTarget: '17.0',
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
          extraProguardRules: R8_RULES,
          // JSch and each Bouncy Castle jar contain this file.
          packagingOptions: { exclude: ['META-INF/versions/*/OSGI-INF/MANIFEST.MF'] },
        },
      },
    ],
  ],
  experiments: { reactCompiler: true, typedRoutes: true },
  extra: { diagnosticsEndpoint: readDiagnosticsEndpoint() },
};

export default config;
