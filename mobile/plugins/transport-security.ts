import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';

const SHA256_IN_BASE64 = /^[A-Za-z0-9+/]{43}=$/;

interface Transport {
    host: string;
    pins: string[];
    /** iOS has one Info.plist for debug and release, so Metro's plain HTTP has to be asked for. */
    allowsMetroOnIos: boolean;
}

function readTransport({
    EXPO_PUBLIC_SERVER_URL = 'https://localhost:8443',
    SERVER_KEY_PINS = '',
    IOS_METRO
}: Record<string, string | undefined>): Transport {
    if (!EXPO_PUBLIC_SERVER_URL.startsWith('https://'))
        throw new Error('EXPO_PUBLIC_SERVER_URL must start with https://');
    const pins = [...new Set(SERVER_KEY_PINS.split(/[\s,]+/).filter(Boolean))];
    if (pins.length === 1)
        throw new Error('SERVER_KEY_PINS needs a backup key too, or losing the one key locks every phone out');
    if (!pins.every((pin) => SHA256_IN_BASE64.test(pin)))
        throw new Error('SERVER_KEY_PINS takes base64 SHA-256 hashes of public keys');
    return { host: new URL(EXPO_PUBLIC_SERVER_URL).hostname, pins, allowsMetroOnIos: IOS_METRO === 'true' };
}

function androidRules({ host, pins }: Transport, isDebug: boolean): string {
    const pinning = `
    <domain-config cleartextTrafficPermitted="false">
        <domain includeSubdomains="false">${host}</domain>
        <pin-set>${pins.map((pin) => `<pin digest="SHA-256">${pin}</pin>`).join('')}</pin-set>
    </domain-config>`;
    // A debug build loads its code from Metro over plain HTTP, and trusts the local CA once it is installed on the phone.
    const localCa = `
    <debug-overrides>
        <trust-anchors><certificates src="user" /></trust-anchors>
    </debug-overrides>`;
    return `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
    <base-config cleartextTrafficPermitted="${isDebug}">
        <trust-anchors><certificates src="system" /></trust-anchors>
    </base-config>${pins.length > 0 ? pinning : ''}${isDebug ? localCa : ''}
</network-security-config>
`;
}

function iosRules({ host, pins, allowsMetroOnIos }: Transport): object {
    const pinning = {
        NSPinnedDomains: { [host]: { NSPinnedLeafIdentities: pins.map((pin) => ({ 'SPKI-SHA256-BASE64': pin })) } }
    };
    return {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: allowsMetroOnIos,
        ...(pins.length > 0 && pinning)
    };
}

/** Release builds speak TLS only, trust only the system's CAs on Android, and may pin the server's key. */
export default function withTransportSecurity(config: ExpoConfig): ExpoConfig {
    const transport = readTransport(process.env);
    config.ios = {
        ...config.ios,
        infoPlist: { ...config.ios?.infoPlist, NSAppTransportSecurity: iosRules(transport) }
    };

    const withManifest = withAndroidManifest(config, (manifest) => {
        Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$, {
            'android:usesCleartextTraffic': 'false',
            'android:networkSecurityConfig': '@xml/network_security_config'
        });
        return manifest;
    });
    return withDangerousMod(withManifest, [
        'android',
        async (project) => {
            for (const sourceSet of ['main', 'debug', 'debugOptimized']) {
                const folder = join(project.modRequest.platformProjectRoot, 'app', 'src', sourceSet, 'res', 'xml');
                await mkdir(folder, { recursive: true });
                await writeFile(
                    join(folder, 'network_security_config.xml'),
                    androidRules(transport, sourceSet !== 'main')
                );
            }
            return project;
        }
    ]);
}
