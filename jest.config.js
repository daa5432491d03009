const onNode = {
    testEnvironment: 'node',
    transform: {
        '\\.tsx?$': ['@swc/jest', { jsc: { transform: { react: { runtime: 'automatic', importSource: 'preact' } } } }]
    },
    moduleNameMapper: { '^@contract/(.*)$': '<rootDir>/contract/$1' },
    roots: ['<rootDir>/contract', '<rootDir>/src', '<rootDir>/tests']
};

const inBrowser = ['browser', 'acceptance'].map((folder) => `<rootDir>/tests/${folder}/`);

module.exports = {
    globalSetup: '<rootDir>/tests/support/global-setup.ts',
    testTimeout: 90_000,
    maxWorkers: 2,
    projects: [
        { ...onNode, displayName: 'server', testMatch: ['**/*.test.{ts,tsx}'], testPathIgnorePatterns: inBrowser },
        { ...onNode, displayName: 'browser', testMatch: ['**/*.test.ts'], roots: inBrowser }
    ]
};
