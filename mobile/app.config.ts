import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
    name: 'Spare Parts Market',
    slug: 'spare-parts-marketplace',
    userInterfaceStyle: 'automatic',
    web: { output: 'single', favicon: './assets/favicon.png' },
    experiments: { baseUrl: '/app' }
};

export default config;
