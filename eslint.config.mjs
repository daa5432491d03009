import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const testFiles = ['tests/**', '**/__tests__/**'];

/** Imports run one way. Each entry names the folders and packages that a layer may not reach. */
function layer(files, folders, packages = []) {
    const group = [...folders.map((folder) => `**/${folder}/**`), ...packages];
    const patterns = [{ group, message: 'Imports run one way: see docs/architecture.md.' }];
    return { files, ignores: testFiles, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const sql = ['kysely', 'pg', '**/config/*statement'];
const aboveServices = ['routes', 'controllers', 'middleware', 'sockets', 'pages', 'commands', 'mobile'];

export default defineConfig(
    { ignores: ['dist', '.data', 'mobile/android', 'mobile/ios', 'mobile/.expo'] },
    js.configs.recommended,
    typescript.configs.recommended,
    { languageOptions: { globals: globals.node }, rules: { eqeqeq: ['error', 'smart'] } },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: testFiles,
        languageOptions: { parserOptions: { projectService: true } },
        rules: {
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            '@typescript-eslint/no-floating-promises': 'error',
            '@typescript-eslint/no-unsafe-argument': 'error',
            '@typescript-eslint/no-unsafe-call': 'error',
            '@typescript-eslint/no-unsafe-member-access': 'error',
            '@typescript-eslint/no-unsafe-return': 'error'
        }
    },
    { files: testFiles, languageOptions: { globals: { ...globals.jest, ...globals.browser } } },
    { files: ['**/*.js', ...testFiles], rules: { '@typescript-eslint/no-require-imports': 'off' } },
    {
        files: ['mobile/**/*.{ts,tsx}'],
        plugins: { 'react-hooks': reactHooks },
        rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' }
    },
    layer(['contract/**'], ['src', 'mobile'], ['node:*']),
    layer(['src/routes/**'], ['commands', 'mobile'], sql),
    layer(['src/{controllers,middleware,sockets,pages}/**'], ['routes', 'commands', 'mobile'], sql),
    layer(['src/services/**'], aboveServices, ['express']),
    layer(['src/{gateways,config}/**'], [...aboveServices, 'services'], ['express']),
    layer(['mobile/src/{screens,components}/**'], ['services'], ['axios', 'socket.io-client']),
    layer(['mobile/src/hooks/**'], ['screens', 'components']),
    layer(['mobile/src/{services,stores,utils}/**'], ['screens', 'components', 'hooks'])
);
