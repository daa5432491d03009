import { sampleAccounts } from './sample-accounts';
import type { Drawing } from './sample-drawings';

const japanese = ['toyota', 'nissan', 'mitsubishi', 'honda'];
const korean = ['hyundai', 'kia', 'chevrolet', 'daewoo'];
const european = ['renault', 'peugeot', 'skoda', 'opel', 'fiat', 'bmw', 'mercedes-benz'];

/** The first is the shop that a trial signs in to. */
export const shops = [
    {
        phone: sampleAccounts.merchant,
        shopName: 'النيل للأنصاص (تجريبي)',
        ownerName: 'تاجر تجريبي',
        city: 'el-herafeyeen',
        brandIds: ['toyota', 'nissan', 'mitsubishi', 'hyundai', 'kia']
    },
    {
        phone: '+201000000011',
        shopName: 'الميناء للاستيراد (تجريبي)',
        ownerName: 'تاجر الميناء',
        city: 'port-said',
        brandIds: [...japanese, ...korean, ...european]
    },
    {
        phone: '+201000000012',
        shopName: 'Delta Parts (sample)',
        ownerName: 'Sample Trader',
        city: 'mansoura',
        brandIds: [...japanese, ...korean, ...european]
    },
    {
        phone: '+201000000013',
        shopName: 'الثغر لقطع الغيار (تجريبي)',
        ownerName: 'تاجر الثغر',
        city: 'alexandria',
        brandIds: [...japanese, ...korean, ...european]
    }
];

export const halves = [
    { brandId: 'toyota', model: 'كورولا', yearFrom: 2008, yearTo: 2019, section: 'front' as const },
    { brandId: 'hyundai', model: 'إلنترا', yearFrom: 2007, yearTo: 2018, section: 'whole' as const }
];

/** The first is the customer that a trial signs in as. */
export const customers = [
    { phone: sampleAccounts.customer, name: 'أحمد تجريبي', city: 'cairo' },
    { phone: '+201000000021', name: 'منى تجريبي', city: 'giza' },
    { phone: '+201000000022', name: 'Karim Sample', city: 'alexandria' },
    { phone: '+201000000023', name: 'محمود تجريبي', city: 'tanta' },
    { phone: '+201000000024', name: 'Sara Sample', city: 'new-cairo' }
];

export interface Story {
    /** A price from each shop in turn, or 0 for none. */
    prices?: number[];
    drawing?: Drawing;
    description?: string;
    /** What then happens to the first offer. */
    moves?: ('accepted' | 'sold' | 'not_sold' | 'withdrawn' | 'rejected')[];
    /** The customer and the first shop that priced, in turn. */
    chat?: string[];
    daysOld?: number;
}

export type SampleRequest = [brandId: string, model: string, year: number, partName: string, story?: Story];

/** Newest first. */
export const requests: SampleRequest[] = [
    ['toyota', 'كورولا', 2015, 'مراية شمال', { description: 'كهرباء بإشارة، يفضل لون فضي.', drawing: 'mirror' }],
    ['hyundai', 'إلنترا HD', 2012, 'فانوس أمامي يمين', { prices: [0, 2400, 2650, 2300], drawing: 'headlight' }],
    ['kia', 'Cerato', 2017, 'Front bumper', { description: 'No cracks, please. Any colour.' }],
    ['nissan', 'صني N17', 2019, 'كمبروسر تكييف', { prices: [0, 7800] }],
    ['mitsubishi', 'لانسر بوما', 2008, 'فتيس أوتوماتيك', { description: 'محتاجه بضمان تجربة.' }],
    [
        'toyota',
        'Corolla',
        2014,
        'Left mirror',
        {
            prices: [1850, 2100, 1700, 1950],
            drawing: 'mirror',
            chat: ['المراية دي كهرباء؟', 'أيوه، كهرباء وبإشارة، استيراد اليابان.', 'ينفع أعدي أشوفها بكرة؟']
        }
    ],
    ['hyundai', 'فيرنا', 2013, 'ردياتير', { prices: [0, 1600, 1450], drawing: 'radiator' }],
    ['toyota', 'ياريس', 2016, 'باب أمامي يمين', { drawing: 'door' }],
    ['chevrolet', 'أوبترا', 2016, 'دينامو', { prices: [0, 3200, 2900] }],
    ['kia', 'سبورتاج', 2019, 'جنط ١٧', { prices: [0, 0, 0, 3800], drawing: 'wheel' }],
    ['nissan', 'Qashqai', 2018, 'Right taillight'],
    [
        'hyundai',
        'أكسنت RB',
        2015,
        'كبوت',
        {
            prices: [5200, 5600],
            moves: ['accepted'],
            chat: ['فيه أي معجون؟', 'لا، فابريكا بالكامل.', 'تمام، هستلمه السبت.']
        }
    ],
    ['toyota', 'كورولا', 2010, 'دينامو'],
    ['renault', 'لوجان', 2016, 'فانوس أمامي شمال', { prices: [0, 1900], drawing: 'headlight' }],
    ['mitsubishi', 'لانسر قرش', 2016, 'اكصدام خلفي'],
    ['kia', 'ريو', 2014, 'علبة دركسيون', { prices: [6500], chat: ['عليها ضمان قد إيه؟'] }],
    ['hyundai', 'Tucson', 2020, 'Radiator fan'],
    ['skoda', 'Octavia A7', 2017, 'Left headlight', { prices: [0, 9500, 0, 10200], drawing: 'headlight' }],
    ['toyota', 'هايلكس', 2018, 'مارش'],
    ['nissan', 'سنترا', 2016, 'مساعدين أمامي'],
    ['hyundai', 'النترا MD', 2016, 'باب خلفي شمال', { prices: [0, 6800], drawing: 'door' }],
    ['peugeot', '301', 2017, 'طرمبة بنزين', { prices: [0, 0, 2200] }],
    ['toyota', 'Camry', 2012, 'ABS pump'],
    ['kia', 'بيكانتو', 2015, 'رفرف يمين'],
    ['mitsubishi', 'Pajero', 2014, 'Alloy wheel', { prices: [4500, 4900], drawing: 'wheel' }],
    [
        'hyundai',
        'فيرنا',
        2011,
        'مكنة كاملة ١٦٠٠',
        { prices: [38000, 41000], moves: ['accepted', 'sold'], chat: ['المكنة بالورق؟', 'بالفاتورة والإفراج الجمركي.'] }
    ],
    ['toyota', 'كورولا', 2017, 'اكصدام أمامي'],
    ['bmw', 'E46', 2003, 'كمبروسر تكييف', { prices: [0, 0, 0, 6900] }],
    ['nissan', 'صني N16', 2010, 'ردياتير', { prices: [0, 1750], drawing: 'radiator' }],
    ['kia', 'سيراتو', 2012, 'ايرباج دركسيون'],
    ['daewoo', 'لانوس', 2006, 'فتيس مانيوال', { prices: [0, 9000, 8500] }],
    ['hyundai', 'Elantra', 2010, 'Right headlight', { drawing: 'headlight' }],
    ['toyota', 'فورتشنر', 2019, 'شبكة أمامي'],
    ['opel', 'أسترا', 2015, 'مراية يمين', { prices: [0, 2600], drawing: 'mirror' }],
    ['mitsubishi', 'لانسر', 2005, 'طرمبة باور', { prices: [2800, 2500], moves: ['rejected'] }],
    ['nissan', 'تيدا', 2009, 'باب شنطة'],
    ['mercedes-benz', 'C180', 2012, 'جنط سبور', { prices: [0, 0, 6200], drawing: 'wheel' }],
    ['kia', 'Carens', 2014, 'Starter motor'],
    ['hyundai', 'ماتريكس', 2008, 'تابلوه'],
    ['honda', 'Civic', 2009, 'Radiator', { prices: [0, 2900], drawing: 'radiator' }],
    ['toyota', 'كورولا', 2009, 'نص أمامي كامل', { prices: [0, 145000] }],
    ['fiat', 'تيبو', 2019, 'باب أمامي شمال', { prices: [0, 0, 8800], drawing: 'door' }],
    ['nissan', 'X-Trail', 2015, 'CVT gearbox'],
    ['hyundai', 'i10', 2014, 'كوبلن خارجي', { prices: [950], moves: ['withdrawn'] }],
    ['kia', 'سول', 2013, 'فانوس شبورة'],
    ['chevrolet', 'Cruze', 2013, 'Throttle body', { prices: [0, 3100] }],
    ['toyota', 'هاي إس', 2016, 'كرونة'],
    ['mitsubishi', 'اتراج', 2018, 'سربنتينة تكييف'],
    ['renault', 'ميجان', 2018, 'عداد', { prices: [0, 0, 0, 4200] }],
    ['hyundai', 'توسان', 2017, 'مراية يمين', { prices: [4300], moves: ['accepted', 'not_sold'], drawing: 'mirror' }],
    ['nissan', 'جوك', 2014, 'مقص أمامي شمال'],
    ['toyota', 'Yaris', 2009, 'Window regulator'],
    ['kia', 'سيراتو', 2010, 'فانوس خلفي شمال', { prices: [0, 1500, 1350] }],
    ['hyundai', 'جيتز', 2007, 'كمبيوتر مكنة'],
    ['toyota', 'افانزا', 2015, 'زجاج باب خلفي'],
    ['mitsubishi', 'Eclipse Cross', 2020, 'Rear camera'],
    ['nissan', 'صني', 2015, 'موبينة', { prices: [700], daysOld: 16 }],
    ['toyota', 'كورولا', 2006, 'فتيس مانيوال', { daysOld: 19 }]
];
