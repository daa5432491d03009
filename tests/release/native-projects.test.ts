import { spawnSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { temporaryFolder } from '../support/server';

const PINS = ['A'.repeat(43) + '=', 'B'.repeat(43) + '='];
const folders = [];
afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true })));

/** Generates the Android and iOS projects in a copy of the app. It needs neither vendor's SDK. */
function prebuild(settings = {}, { files = {}, platform = 'all' } = {}) {
    const root = temporaryFolder();
    folders.push(root);
    const filter = (path) => !['node_modules', 'android', 'ios'].includes(basename(path));
    for (const folder of ['mobile', 'contract']) cpSync(folder, join(root, folder), { recursive: true, filter });
    symlinkSync(resolve('node_modules'), join(root, 'node_modules'));
    const cwd = join(root, 'mobile');
    for (const [name, text] of Object.entries(files)) writeFileSync(join(cwd, name), text);
    const { status, stderr } = spawnSync(
        process.execPath,
        [
            require.resolve('expo/bin/cli'),
            'prebuild',
            '--no-install',
            '--platform',
            platform,
            '--template',
            resolve('node_modules/expo/template.tgz')
        ],
        {
            cwd,
            encoding: 'utf8',
            env: { PATH: process.env.PATH, HOME: root, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...settings }
        }
    );
    const read = (path) => readFileSync(join(cwd, path), 'utf8').replace(/>\s+</g, '><');
    return {
        status,
        stderr,
        read,
        has: (path) => existsSync(join(cwd, path)),
        rules: (sourceSet) => read(`android/app/src/${sourceSet}/res/xml/network_security_config.xml`),
        manifest: () => read('android/app/src/main/AndroidManifest.xml'),
        plist: () => read('ios/SparePartsMarket/Info.plist')
    };
}

describe('with default settings', () => {
    let project;
    beforeAll(() => {
        project = prebuild();
        if (project.status !== 0) throw new Error(project.stderr);
    });

    test('an Android release forbids cleartext, user CAs and backups', () => {
        expect(project.manifest()).toContain('android:networkSecurityConfig="@xml/network_security_config"');
        expect(project.manifest()).toContain('android:usesCleartextTraffic="false"');
        expect(project.manifest()).toContain('android:allowBackup="false"');
        expect(project.rules('main')).toContain(
            '<base-config cleartextTrafficPermitted="false"><trust-anchors><certificates src="system" /></trust-anchors>'
        );
        expect(project.rules('main')).not.toMatch(/"user"|Permitted="true"/);
    });

    test('only an Android debug build trusts an installed CA', () => {
        expect(project.rules('debug')).toContain('<debug-overrides><trust-anchors><certificates src="user" />');
    });

    test('iOS keeps App Transport Security on, with no exception', () => {
        expect(project.plist()).toContain(
            '<key>NSAppTransportSecurity</key><dict><key>NSAllowsArbitraryLoads</key><false/><key>NSAllowsLocalNetworking</key><false/></dict>'
        );
    });

    test('it asks for no permission that it does not use', () => {
        const granted = [
            ...project.manifest().matchAll(/<uses-permission android:name="android.permission.(\w+)"[^>]*>/g)
        ].filter(([tag]) => !tag.includes('tools:node="remove"'));
        expect(granted.map(([, name]) => name).sort()).toEqual([
            'ACCESS_COARSE_LOCATION',
            'ACCESS_FINE_LOCATION',
            'INTERNET',
            'READ_EXTERNAL_STORAGE',
            'VIBRATE',
            'WRITE_EXTERNAL_STORAGE'
        ]);
        expect(
            project
                .plist()
                .match(/NS\w+(?=UsageDescription)/g)
                .sort()
        ).toEqual(['NSCamera', 'NSLocationWhenInUse', 'NSPhotoLibrary']);
    });

    test('its name and permission texts come in Arabic too', () => {
        expect(project.read('ios/SparePartsMarket/Supporting/ar.lproj/InfoPlist.strings')).toMatch(
            /NSCameraUsageDescription"? = "عشان/
        );
        expect(project.read('android/app/src/main/res/values-b+ar/strings.xml')).toContain('سوق قطع الغيار');
    });

    test('Firebase is left out without its config files', () => {
        expect(project.read('android/app/build.gradle')).not.toContain('crashlytics');
    });
});

test('pins reach both platforms', () => {
    const project = prebuild({ EXPO_PUBLIC_SERVER_URL: 'https://parts.example', SERVER_KEY_PINS: PINS.join(', ') });
    expect(project.rules('main')).toContain('>parts.example</domain>');
    expect(project.plist()).toContain('<key>NSPinnedDomains</key><dict><key>parts.example</key>');
    for (const pin of PINS) for (const file of [project.rules('main'), project.plist()]) expect(file).toContain(pin);
});

test("Crashlytics joins the build beside Firebase's config file", () => {
    const project = prebuild({}, { platform: 'android', files: { 'google-services.json': '{}' } });
    expect(project.read('android/app/build.gradle')).toContain('com.google.firebase.crashlytics');
    expect(project.has('android/app/google-services.json')).toBe(true);
});

test.each([
    [{ EXPO_PUBLIC_SERVER_URL: 'http://parts.example' }, 'must start with https://'],
    [{ SERVER_KEY_PINS: `${PINS[0]},${PINS[0]}` }, 'needs a backup key'],
    [{ SERVER_KEY_PINS: 'one,two' }, 'base64 SHA-256']
])('the build refuses %j', (settings, reason) => {
    const { status, stderr } = prebuild(settings);
    expect(status).not.toBe(0);
    expect(stderr).toContain(reason);
});
