/** The look of LOOK.md, shared by the app and the website. */
const light = {
    background: '#FAFAFA',
    surface: '#FFFFFF',
    surfaceMuted: '#F3F3F4',
    border: '#E5E5E5',
    inputBorder: '#8A8A8A',
    text: '#1A1A1A',
    textSecondary: '#4A4A4A',
    textMuted: '#6A6A6A',
    brand: '#8D1B3D',
    brandDeep: '#6B1530',
    brandText: '#8D1B3D',
    brandTint: '#F9ECF0',
    onBrand: '#FFFFFF',
    gold: '#C9A227',
    onGold: '#1A1A1A',
    night: '#1F1F23',
    onNightMuted: '#D4D4D8',
    scrim: 'rgba(0, 0, 0, 0.6)',
    success: '#047857',
    successTint: '#E7F6EF',
    warning: '#B45309',
    warningTint: '#FFF7E8',
    danger: '#B91C1C',
    dangerTint: '#FDEEEE'
};

export type Palette = typeof light;

const dark: Palette = {
    ...light,
    background: '#0A0A0B',
    surface: '#141416',
    surfaceMuted: '#1F1F23',
    border: '#2C2C30',
    inputBorder: '#71717A',
    text: '#FAFAFA',
    textSecondary: '#A1A1AA',
    textMuted: '#94949C',
    brandText: '#F08CA8',
    brandTint: '#33141E',
    night: '#27272B',
    success: '#10B981',
    successTint: '#0B241C',
    warning: '#F59E0B',
    warningTint: '#2B1F08',
    danger: '#EF4444',
    dangerTint: '#230C0C'
};

export const palettes = { light, dark };
export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export const radius = { chip: 12, control: 16, card: 24 } as const;
export const typeSize = { caption: 12, small: 14, body: 16, lead: 18, title: 24, display: 32 } as const;
export const touchSize = 48;

export const productName = { en: 'Spare Parts Market', ar: 'سوق قطع الغيار' } as const;
