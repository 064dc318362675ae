import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PNG } from 'pngjs';

const repositoryDirectory = join(__dirname, '..');
let projectDirectory: string;

function readOutput(path: string): string {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

beforeAll(() => {
  projectDirectory = mkdtempSync(join(tmpdir(), 'plughop-prebuild-'));
  for (const path of ['app.json', 'package.json', 'assets', 'config-plugins']) {
    cpSync(join(repositoryDirectory, path), join(projectDirectory, path), { recursive: true });
  }
  // Expo resizes images in JavaScript, which at full size is most of the prebuild's time.
  const assetDirectory = join(projectDirectory, 'assets');
  for (const fileName of readdirSync(assetDirectory).filter((name) => name.endsWith('.png'))) {
    writeFileSync(join(assetDirectory, fileName), PNG.sync.write(new PNG({ width: 2, height: 2 })));
  }
  symlinkSync(join(repositoryDirectory, 'node_modules'), join(projectDirectory, 'node_modules'));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, 180_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('the generated iOS project', () => {
  it('asks for a 256-frame audio buffer at launch', () => {
    expect(readOutput('ios/Plughop/AppDelegate.swift')).toMatch(
      /import AVFAudio.*didFinishLaunchingWithOptions.*setPreferredIOBufferDuration\(256\.0 \/ 48000\.0\)/s,
    );
  });

  it('adopts the scene life cycle, without which a build with the iOS 27 SDK fails at launch', () => {
    expect(readOutput('ios/Plughop/Info.plist')).toContain('<key>UIApplicationSceneManifest</key>');
  });

  it('declares the Bonjour service', () => {
    expect(readOutput('ios/Plughop/Info.plist')).toContain('<string>_plughop._tcp</string>');
  });

  it.each(['NSLocalNetworkUsageDescription', 'NSBluetoothAlwaysUsageDescription'])('explains %s', (key) => {
    expect(readOutput('ios/Plughop/Info.plist')).toMatch(new RegExp(`<key>${key}</key>\\s*<string>Plughop `));
  });

  it('explains the microphone, because the App Store finds recorder code in the audio library', () => {
    expect(readOutput('ios/Plughop/Info.plist')).toContain('<key>NSMicrophoneUsageDescription</key>');
  });

  it('plays audio in the background', () => {
    expect(readOutput('ios/Plughop/Info.plist')).toContain('<string>audio</string>');
  });
});

describe('the generated Android project', () => {
  const manifestPath = 'android/app/src/main/AndroidManifest.xml';

  it.each(['CHANGE_WIFI_MULTICAST_STATE', 'BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT', 'FOREGROUND_SERVICE_MEDIA_PLAYBACK'])(
    'asks for %s',
    (permission) => {
      expect(readOutput(manifestPath)).toContain(`android:name="android.permission.${permission}"`);
    },
  );

  it('does not ask for the microphone', () => {
    expect(readOutput(manifestPath)).not.toContain('RECORD_AUDIO');
  });

  it('is not mirrored in a right-to-left language', () => {
    expect(readOutput(manifestPath)).toContain('android:supportsRtl="false"');
  });

  it('raises the storage limit', () => {
    expect(readOutput('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=200');
  });

  it('allows HTTP to local devices', () => {
    expect(readOutput(manifestPath)).toContain('android:usesCleartextTraffic="true"');
  });
});
