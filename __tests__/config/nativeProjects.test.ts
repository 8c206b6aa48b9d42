import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/Searoom/Info.plist';

const directory = mkdtempSync(path.join(tmpdir(), 'searoom-prebuild-'));

const readProjectFile = (filePath) => readFileSync(path.join(directory, filePath), 'utf8');
const listMatches = (text, pattern) => Array.from(text.matchAll(pattern), (match) => match[1]);

function listPlistStrings(key) {
  const [arrayText] = listMatches(
    readProjectFile(INFO_PLIST_PATH),
    new RegExp(`<key>${key}</key>(.*?)</array>`, 'gs'),
  );
  return listMatches(arrayText, /<string>(.*)</g);
}

beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(name, path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: directory,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      SEAROOM_IOS_MULTICAST: '',
    },
    stdio: 'pipe',
  });
}, 180_000);

afterAll(() => rmSync(directory, { recursive: true }));

describe('Android', () => {
  it('declares only these permissions in the app manifest', () => {
    expect(
      listMatches(
        readProjectFile(MANIFEST_PATH),
        /<uses-permission android:name="[\w.]+\.(\w+)"\/>/g,
      ),
    ).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  it.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'c2dm.permission.RECEIVE'])(
    'removes %s, which a library declares',
    (permission) => {
      expect(readProjectFile(MANIFEST_PATH)).toContain(`${permission}" tools:node="remove"`);
    },
  );

  it.each(['ExactAlarmsModule', 'NetworkBindingModule'])('links the local %s', (className) => {
    const autolinkingOutput = execFileSync(
      process.execPath,
      [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', 'android', '--json'],
      { encoding: 'utf8' },
    );

    expect(autolinkingOutput).toContain(`app.searoom.system.${className}`);
  });

  it('rotates freely', () => {
    expect(readProjectFile(MANIFEST_PATH)).toContain('android:screenOrientation="unspecified"');
  });
});

describe('iOS', () => {
  it('has purpose strings for the local network and location only', () => {
    expect(listMatches(readProjectFile(INFO_PLIST_PATH), /NS(\w+)UsageDescription/g)).toEqual([
      'LocalNetwork',
      'LocationWhenInUse',
    ]);
  });

  it('starts each purpose string with the app name', () => {
    expect(
      listMatches(readProjectFile(INFO_PLIST_PATH), /UsageDescription<\/key>\s*<string>(\w+)/g),
    ).toEqual(['Searoom', 'Searoom']);
  });

  it('has exactly the background modes that the watch uses', () => {
    expect(listPlistStrings('UIBackgroundModes')).toEqual(['audio', 'location']);
  });

  it('is entitled to time-sensitive notifications only', () => {
    const entitlementsText = readProjectFile('ios/Searoom/Searoom.entitlements');

    expect(listMatches(entitlementsText, /<key>(.*)</g)).toEqual([
      'com.apple.developer.usernotifications.time-sensitive',
    ]);
  });

  it.each(['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad'])(
    'has all four %s',
    (key) => {
      expect(listPlistStrings(key)).toHaveLength(4);
    },
  );
});

it.each([
  'android/app/src/main/res/mipmap-xhdpi/ic_launcher_foreground.webp',
  'android/app/src/main/res/drawable-xhdpi/splashscreen_logo.png',
  'android/app/src/main/res/drawable-xhdpi/notification_icon.png',
  'android/app/src/main/res/raw/collision.wav',
  'ios/Searoom/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
  'ios/Searoom/collision.wav',
])('generates %s', (filePath) => {
  expect(existsSync(path.join(directory, filePath))).toBe(true);
});
