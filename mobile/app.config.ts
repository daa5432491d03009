// Lets this file import the TypeScript beside it.
import 'tsx/cjs';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { palettes, productName } from '../contract/theme';
import withTransportSecurity from './plugins/transport-security';

const { APP_ID = 'eg.sparepartsmarket.merchant', ANDROID_MAPS_KEY } = process.env;
const { brand } = palettes.light;

const ifPresent = (file: string): string | undefined => (existsSync(join(__dirname, file)) ? `./${file}` : undefined);
const firebaseFiles = { android: ifPresent('google-services.json'), ios: ifPresent('GoogleService-Info.plist') };
const reportsCrashes = Boolean(firebaseFiles.android ?? firebaseFiles.ios);
const firebasePlugins: ExpoConfig['plugins'] = [
    '@react-native-firebase/app',
    '@react-native-firebase/crashlytics',
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }]
];

const permissionTexts = {
    en: {
        NSCameraUsageDescription: 'To photograph a part for an offer or a chat.',
        NSPhotoLibraryUsageDescription: 'To add a photo of a part to an offer or a chat.',
        NSLocationWhenInUseUsageDescription: 'To pin your shop, if you choose to. The public sees only your city.'
    },
    ar: {
        NSCameraUsageDescription: 'عشان تصوّر القطعة للعرض أو للمحادثة.',
        NSPhotoLibraryUsageDescription: 'عشان تضيف صورة القطعة للعرض أو للمحادثة.',
        NSLocationWhenInUseUsageDescription: 'عشان تحدد مكان محلك لو حبيت. الناس بتشوف المدينة بس.'
    }
};

const locale = (language: 'ar' | 'en'): { ios: Record<string, string>; android: Record<string, string> } => ({
    ios: { CFBundleDisplayName: productName[language], ...permissionTexts[language] },
    android: { app_name: productName[language] }
});

export default withTransportSecurity({
    name: productName.en,
    slug: 'spare-parts-marketplace',
    version: '1.0.0',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: { ar: locale('ar'), en: locale('en') },
    ios: {
        bundleIdentifier: APP_ID,
        googleServicesFile: firebaseFiles.ios,
        infoPlist: { CFBundleAllowMixedLocalizations: true, ...permissionTexts.en }
    },
    android: {
        package: APP_ID,
        googleServicesFile: firebaseFiles.android,
        adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: brand },
        // Chats and drafts stay off Google's backups.
        allowBackup: false,
        blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW']
    },
    web: { output: 'single', favicon: './assets/favicon.png' },
    experiments: { baseUrl: '/app' },
    extra: { reportsCrashes, hasAndroidMapKey: Boolean(ANDROID_MAPS_KEY) },
    plugins: [
        ['expo-splash-screen', { image: './assets/logo.png', imageWidth: 96, backgroundColor: brand }],
        // The app sets its own direction; the system's mirroring on top of it would swap left and right twice.
        ['expo-localization', { supportsRTL: false }],
        ['expo-secure-store', { faceIDPermission: false }],
        ['expo-image-picker', { microphonePermission: false }],
        [
            'expo-location',
            {
                locationAlwaysAndWhenInUsePermission: false,
                locationAlwaysPermission: false,
                motionUsagePermission: false
            }
        ],
        ['expo-notifications', { icon: './assets/notification-icon.png', color: brand, defaultChannel: 'default' }],
        ['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAPS_KEY }],
        ...(reportsCrashes ? firebasePlugins : [])
    ]
});
