import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { MDNS_SERVICE_NAME } from '@controller/protocol/announcement';

import { generateNativeProjects, listLibraryManifests, runAutolinking } from './nativeProjects';

const { readAndroidManifestAsync } = AndroidConfig.Manifest;
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const IOS_USAGE_KEYS = ['NSFaceIDUsageDescription', 'NSLocalNetworkUsageDescription'];

let projectDirectory;

const readGeneratedFile = (filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8');
const readInfoPlist = () => plist.parse(readGeneratedFile('ios/Latchwire/Info.plist'));

function readPermissionTexts(language) {
  const text = readGeneratedFile(`ios/Latchwire/Supporting/${language}.lproj/InfoPlist.strings`);
  return Object.fromEntries(
    [...text.matchAll(/(\w+)"? = "(.+)";/g)].map((match) => match.slice(1)),
  );
}

async function listMergedPermissions() {
  const manifestPaths = [path.join(projectDirectory, MANIFEST_PATH), ...listLibraryManifests()];
  const manifests = await Promise.all(manifestPaths.map(readAndroidManifestAsync));
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const getName = (entry) => entry.$['android:name'].replace('android.permission.', '');
  const removedNames = entries.filter((entry) => entry.$['tools:node'] === 'remove').map(getName);
  return new Set(entries.map(getName).filter((name) => !removedNames.includes(name)));
}

beforeAll(() => {
  projectDirectory = generateNativeProjects();
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  it('has only the permissions that the app uses', async () => {
    await expect(listMergedPermissions()).resolves.toEqual(
      new Set([
        'ACCESS_LOCAL_NETWORK',
        'ACCESS_NETWORK_STATE',
        'CHANGE_WIFI_MULTICAST_STATE',
        'INTERNET',
        'USE_BIOMETRIC',
        'USE_FINGERPRINT',
        'VIBRATE',
      ]),
    );
  });

  it('disables backup', () => {
    expect(readGeneratedFile(MANIFEST_PATH)).toContain('android:allowBackup="false"');
  });

  it('does not allow cleartext traffic', () => {
    expect(readGeneratedFile(MANIFEST_PATH)).not.toContain('usesCleartextTraffic');
  });

  it.each([
    'android.minSdkVersion=26',
    'android.packagingOptions.excludes=META-INF/versions/*/OSGI-INF/MANIFEST.MF',
    'AsyncStorage_db_size_in_MB=50',
  ])('sets %s', (property) => {
    expect(readGeneratedFile('android/gradle.properties').split('\n')).toContain(property);
  });

  it('uses one Bouncy Castle artifact', () => {
    const artifacts = ['modules/ssh-client', 'node_modules/react-native-tcp-socket'].flatMap(
      (root) => readFileSync(`${root}/android/build.gradle`, 'utf8').match(/org\.bouncycastle:.+/g),
    );

    expect(new Set(artifacts).size).toBe(1);
  });
});

describe('iOS', () => {
  it('has only the permissions that the app uses', () => {
    const usageKeys = Object.keys(readInfoPlist()).filter((key) =>
      key.endsWith('UsageDescription'),
    );

    expect(usageKeys.sort()).toEqual(IOS_USAGE_KEYS);
  });

  it("declares the controllers' Bonjour type", () => {
    expect(readInfoPlist().NSBonjourServices).toContain(`_${MDNS_SERVICE_NAME}._tcp`);
  });

  it.each(IOS_USAGE_KEYS)('has the English %s as its default', (key) => {
    expect(readInfoPlist()[key]).toBe(readPermissionTexts('en')[key]);
  });

  it('has Dutch permission texts', () => {
    expect(readPermissionTexts('nl')).toEqual({
      NSFaceIDUsageDescription: expect.stringContaining('wachtwoord'),
      NSLocalNetworkUsageDescription: expect.stringContaining('netwerk'),
    });
  });

  it('adopts the scene lifecycle', () => {
    expect(readInfoPlist()).toHaveProperty('UIApplicationSceneManifest');
  });

  it.each(['ssh-client/ios/SshClient', 'wired-network/ios/WiredNetwork'])(
    'has the deployment target of %s.podspec',
    (podPath) => {
      const podfileProperties = JSON.parse(readGeneratedFile('ios/Podfile.properties.json'));

      expect(readFileSync(`modules/${podPath}.podspec`, 'utf8')).toContain(
        `'${podfileProperties['ios.deploymentTarget']}'`,
      );
    },
  );
});

describe('autolinking', () => {
  it.each([
    ['android', 'com.latchwire.sshclient.SshClientModule'],
    ['android', 'com.latchwire.wirednetwork.WiredNetworkModule'],
    ['apple', 'SshClientModule'],
    ['apple', 'WiredNetworkModule'],
  ])('finds the %s module %s', (platform, className) => {
    expect(JSON.stringify(runAutolinking('resolve', platform).modules)).toContain(`"${className}"`);
  });

  it.each(['android', 'ios'])('finds the socket and mDNS libraries on %s', (platform) => {
    const { dependencies } = runAutolinking('react-native-config', platform);

    expect(Object.keys(dependencies)).toEqual(
      expect.arrayContaining(['react-native-tcp-socket', 'react-native-zeroconf']),
    );
  });
});
