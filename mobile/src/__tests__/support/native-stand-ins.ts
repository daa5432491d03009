// Stand-ins for native code. They show that our side works, not that a phone does.
import 'react-native-gesture-handler/jestSetup';

// What Hermes lacks and Node has.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete globalThis.crypto;

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('expo-crypto', () => ({
    getRandomBytes: (count) => new Uint8Array(require('node:crypto').randomBytes(count))
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-image', () => ({
    Image: Object.assign((props) => require('react').createElement('ExpoImage', props), {
        clearDiskCache: async () => true
    })
}));

jest.mock('expo-file-system', () => ({
    Paths: {},
    Directory: class {
        exists = false;
    }
}));

jest.mock('expo-secure-store', () => {
    const values = new Map();
    return {
        getItemAsync: async (key) => values.get(key) ?? null,
        setItemAsync: async (key, value) => void values.set(key, value),
        deleteItemAsync: async (key) => void values.delete(key)
    };
});

jest.mock('expo-notifications', () => ({
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    getDevicePushTokenAsync: jest.fn(async () => ({ type: 'android', data: 'device-token' })),
    scheduleNotificationAsync: jest.fn(),
    addNotificationReceivedListener: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse: jest.fn()
}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
        measureParentSize: box(844),
        measureFirstChildLayout: box(844),
        measureItemLayout: box(140)
    };
});
