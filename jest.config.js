require('tsx/cjs');
const { hasPrograms } = require('./tests/support/programs.ts');

const onNode = {
    testEnvironment: 'node',
    transform: {
        '\\.tsx?$': ['@swc/jest', { jsc: { transform: { react: { runtime: 'automatic', importSource: 'preact' } } } }]
    },
    moduleNameMapper: { '^@contract/(.*)$': '<rootDir>/contract/$1' },
    roots: ['<rootDir>/contract', '<rootDir>/src', '<rootDir>/tests']
};

const inBrowser = ['<rootDir>/tests/browser/', '<rootDir>/tests/acceptance/'];
const ofRelease = ['<rootDir>/tests/release/'];

const onPhone = (platform) => ({
    displayName: platform,
    rootDir: 'mobile',
    preset: `jest-expo/${platform}`,
    setupFiles: ['<rootDir>/src/__tests__/support/native-stand-ins.ts'],
    testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
    transform: {
        '\\.[jt]sx?$': [
            'babel-jest',
            { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } }
        ]
    },
    transformIgnorePatterns: [
        '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|standard-navigation|uuid))'
    ],
    moduleNameMapper: {
        '^@contract/(.*)$': '<rootDir>/../contract/$1',
        // Node's build of axios, so that the app can reach a real server.
        '^axios$': '<rootDir>/../node_modules/axios/dist/node/axios.cjs'
    }
});

module.exports = {
    globalSetup: '<rootDir>/tests/support/global-setup.ts',
    testTimeout: 90_000,
    maxWorkers: 2,
    projects: [
        {
            ...onNode,
            displayName: 'server',
            testMatch: ['**/*.test.{ts,tsx}'],
            testPathIgnorePatterns: [...inBrowser, ...ofRelease]
        },
        ...(hasPrograms('chromium')
            ? [{ ...onNode, displayName: 'browser', testMatch: ['**/*.test.ts'], roots: inBrowser }]
            : []),
        { ...onNode, displayName: 'release', testMatch: ['**/*.test.ts'], roots: ofRelease },
        onPhone('android'),
        onPhone('ios')
    ]
};
