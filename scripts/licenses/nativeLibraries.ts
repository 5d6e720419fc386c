import type { LicenseSource } from './licenseCatalog';

function defineLibrary(name: string, license: string, ...textNames: string[]): LicenseSource {
  const filePaths = textNames.map((textName) => `scripts/licenses/texts/${textName}.txt`);
  return { name, license, filePaths };
}

const SWIFT_LICENSE = 'Apache-2.0 WITH Swift-exception';

/** What ships through Gradle, CocoaPods or SwiftPM, inside an npm package, or as an asset. */
export const NATIVE_LIBRARIES: readonly LicenseSource[] = [
  // modules/ssh-client on Android
  defineLibrary('JSch', 'BSD-3-Clause AND ISC', 'jsch', 'jzlib', 'jbcrypt'),
  defineLibrary('Bouncy Castle', 'MIT', 'bouncy-castle'),
  // modules/ssh-client on iOS
  defineLibrary('Citadel', 'MIT', 'citadel'),
  defineLibrary('BigInt', 'MIT', 'bigint'),
  defineLibrary('swift-nio-ssh', 'Apache-2.0', 'apache-2.0'),
  ...['swift-asn1', 'swift-crypto', 'swift-log', 'swift-nio'].map((name) =>
    defineLibrary(name, 'Apache-2.0', `${name}-notice`, 'apache-2.0'),
  ),
  ...['swift-atomics', 'swift-collections', 'swift-system'].map((name) =>
    defineLibrary(name, SWIFT_LICENSE, 'apache-2.0', 'swift-runtime-exception'),
  ),
  // react-native-tcp-socket
  defineLibrary('CocoaAsyncSocket', 'Public domain or BSD', 'cocoa-async-socket'),
  // react-native-zeroconf
  defineLibrary('mDNSResponder', 'Apache-2.0', 'apache-2.0'),
  defineLibrary('RxDNSSD', 'Apache-2.0', 'apache-2.0'),
  // assets/fonts
  { name: 'JetBrains Mono', license: 'OFL-1.1', filePaths: ['assets/fonts/OFL.txt'] },
  // @expo/vector-icons
  defineLibrary('Ionicons', 'MIT', 'ionicons'),
  // react-native
  ...['AndroidX', 'fast_float', 'fbjni', 'Folly', 'Kotlin', 'OkHttp', 'Okio', 'SoLoader'].map(
    (name) => defineLibrary(name, 'Apache-2.0', 'apache-2.0'),
  ),
  ...['Fresco', 'Hermes', 'Yoga'].map((name) => ({
    name,
    license: 'MIT',
    filePaths: ['node_modules/react-native/LICENSE'],
  })),
  defineLibrary('double-conversion', 'BSD-3-Clause', 'double-conversion'),
  defineLibrary('fmt', 'MIT', 'fmt'),
  defineLibrary('glog', 'BSD-3-Clause', 'glog'),
  defineLibrary('SocketRocket', 'BSD-3-Clause', 'socket-rocket'),
];
