import type { ModelsByBrand } from './shapes';

export const otherModels: ModelsByBrand = {
    chevrolet: {
        Optra: 'أوبترا, ابترا',
        Aveo: 'أفيو, افيوا',
        Lanos: '',
        Cruze: 'كروز, cruz',
        Captiva: 'كابتيفا, كبتيفا',
        Sonic: 'سونيك',
        Spark: 'سبارك, اسبارك',
        Malibu: 'ماليبو',
        Equinox: 'إكوينوكس',
        Frontera: 'فرونتيرا',
        Dababa: 'دبابة, dabbaba',
        Jumbo: 'جامبو',
        N200: '',
        N300: ''
    },
    ford: {
        Focus: 'فوكس, فوكاس',
        Fiesta: 'فييستا, فيستا',
        Fusion: 'فيوجن',
        Kuga: 'كوجا',
        EcoSport: 'إيكو سبورت',
        Mondeo: 'مونديو',
        Escort: 'إسكورت',
        Ranger: 'رينجر',
        Explorer: 'إكسبلورر',
        Transit: 'ترانزيت',
        Mustang: 'موستانج'
    },
    jeep: {
        Cherokee: 'شيروكي, شروكي',
        'Grand Cherokee': 'جراند شيروكي, جراند شروكي',
        Wrangler: 'رانجلر, رانجلير',
        Liberty: 'ليبرتي',
        Renegade: 'رينيجيد',
        Compass: 'كومباس'
    },
    dodge: {
        Charger: 'تشارجر',
        Durango: 'دورانجو',
        Ram: 'رام',
        Dart: 'دارت'
    },
    chrysler: {
        '300': '',
        Voyager: 'فوياجر',
        Neon: 'نيون'
    },
    gmc: {
        Yukon: 'يوكن',
        Terrain: 'تيرين',
        Acadia: 'أكاديا'
    },
    cadillac: {
        Escalade: 'إسكاليد',
        CTS: ''
    },
    tesla: {
        'Model 3': '',
        'Model Y': ''
    },
    chery: {
        Tiggo: 'تيجو, tigo',
        Arrizo: 'أريزو, arizo',
        Envy: 'إنفي',
        QQ: 'كيو كيو'
    },
    speranza: {
        A113: '',
        A516: '',
        A620: '',
        M11: '',
        Tiggo: '',
        Envy: ''
    },
    mg: {
        '5': '',
        '6': '',
        '350': '',
        '360': '',
        ZS: 'زد إس',
        RX5: 'آر إكس 5',
        HS: 'إتش إس'
    },
    byd: {
        F0: '',
        F3: '',
        L3: '',
        S5: '',
        Song: 'سونج'
    },
    geely: {
        Emgrand: 'إمجراند, امجرند',
        Coolray: 'كول راي',
        Pandino: 'باندينو',
        Okavango: 'أوكافانجو',
        Maple: 'مابل'
    },
    proton: {
        'Gen-2': 'جين 2',
        Persona: 'بيرسونا',
        Saga: 'ساجا',
        Preve: 'بريفي',
        Exora: 'إكسورا',
        Waja: 'واجا',
        Wira: 'ويرا'
    },
    brilliance: {
        FRV: 'إف آر في',
        FSV: 'إف إس في',
        Galena: 'جالينا',
        V5: ''
    },
    changan: {
        Alsvin: 'ألسفن',
        Eado: 'إيدو',
        Benni: 'بيني',
        CS35: '',
        CS55: ''
    },
    haval: {
        Jolion: 'جوليون',
        H6: ''
    },
    jac: {
        J7: '',
        S2: '',
        S3: '',
        JS4: ''
    },
    jetour: {
        X70: '',
        X90: '',
        Dashing: 'داشينج'
    },
    baic: {
        X3: '',
        X7: '',
        U5: ''
    },
    dfsk: {
        Glory: 'جلوري',
        Eagle: 'إيجل'
    },
    'great-wall': {
        Peri: 'بيري',
        Wingle: 'وينجل',
        Hover: 'هوفر'
    },
    dongfeng: {
        Shine: 'شاين',
        A30: ''
    },
    foton: {
        View: 'فيو',
        Tunland: 'تونلاند'
    },
    gac: {
        Empow: 'إمباو',
        Emzoom: 'إمزوم',
        GS4: ''
    },
    mahindra: {
        Scorpio: 'سكوربيو',
        Bolero: 'بوليرو'
    }
};
