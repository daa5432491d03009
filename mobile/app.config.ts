import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
    name: 'Spare Parts Market',
    slug: 'spare-parts-marketplace',
    userInterfaceStyle: 'automatic',
    web: { output: 'single' },
    experiments: { baseUrl: '/app' }
};

export default config;
