import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { temporaryFolder } from '../support/server';

test('the app bundles for Android and iOS, with their own modules and not the web twins', () => {
    const output = temporaryFolder();
    execFileSync(
        process.execPath,
        [
            require.resolve('expo/bin/cli'),
            'export',
            '--platform',
            'android',
            '--platform',
            'ios',
            '--no-bytecode',
            '--output-dir',
            output
        ],
        {
            cwd: 'mobile',
            stdio: 'pipe',
            env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' }
        }
    );
    const { fileMetadata } = JSON.parse(readFileSync(join(output, 'metadata.json'), 'utf8'));
    for (const platform of ['android', 'ios']) {
        const bundle = readFileSync(join(output, fileMetadata[platform].bundle), 'utf8');
        expect(bundle.includes('ExpoSecureStore')).toBe(true);
        expect(bundle.includes('A browser has no device push token')).toBe(false);
    }
    rmSync(output, { recursive: true });
}, 900_000);
