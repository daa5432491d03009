import { plainText } from './input/reading';
import { nameIn, type Language } from './language';

export interface City {
    id: string;
    name_en: string;
    name_ar: string;
}

// The 27 governorates, then their main cities. An id is stored with shops and requests: never change one.
export const cities: readonly City[] = [
    { id: 'cairo', name_en: 'Cairo', name_ar: 'القاهرة' },
    { id: 'giza', name_en: 'Giza', name_ar: 'الجيزة' },
    { id: 'alexandria', name_en: 'Alexandria', name_ar: 'الإسكندرية' },
    { id: 'qalyubia', name_en: 'Qalyubia', name_ar: 'القليوبية' },
    { id: 'port-said', name_en: 'Port Said', name_ar: 'بورسعيد' },
    { id: 'suez', name_en: 'Suez', name_ar: 'السويس' },
    { id: 'ismailia', name_en: 'Ismailia', name_ar: 'الإسماعيلية' },
    { id: 'dakahlia', name_en: 'Dakahlia', name_ar: 'الدقهلية' },
    { id: 'sharqia', name_en: 'Sharqia', name_ar: 'الشرقية' },
    { id: 'gharbia', name_en: 'Gharbia', name_ar: 'الغربية' },
    { id: 'monufia', name_en: 'Monufia', name_ar: 'المنوفية' },
    { id: 'beheira', name_en: 'Beheira', name_ar: 'البحيرة' },
    { id: 'kafr-el-sheikh', name_en: 'Kafr El Sheikh', name_ar: 'كفر الشيخ' },
    { id: 'damietta', name_en: 'Damietta', name_ar: 'دمياط' },
    { id: 'faiyum', name_en: 'Faiyum', name_ar: 'الفيوم' },
    { id: 'beni-suef', name_en: 'Beni Suef', name_ar: 'بني سويف' },
    { id: 'minya', name_en: 'Minya', name_ar: 'المنيا' },
    { id: 'asyut', name_en: 'Asyut', name_ar: 'أسيوط' },
    { id: 'sohag', name_en: 'Sohag', name_ar: 'سوهاج' },
    { id: 'qena', name_en: 'Qena', name_ar: 'قنا' },
    { id: 'luxor', name_en: 'Luxor', name_ar: 'الأقصر' },
    { id: 'aswan', name_en: 'Aswan', name_ar: 'أسوان' },
    { id: 'red-sea', name_en: 'Red Sea', name_ar: 'البحر الأحمر' },
    { id: 'new-valley', name_en: 'New Valley', name_ar: 'الوادي الجديد' },
    { id: 'matrouh', name_en: 'Matrouh', name_ar: 'مطروح' },
    { id: 'north-sinai', name_en: 'North Sinai', name_ar: 'شمال سيناء' },
    { id: 'south-sinai', name_en: 'South Sinai', name_ar: 'جنوب سيناء' },
    { id: 'new-cairo', name_en: 'New Cairo', name_ar: 'القاهرة الجديدة' },
    { id: 'helwan', name_en: 'Helwan', name_ar: 'حلوان' },
    { id: 'el-herafeyeen', name_en: 'El Herafeyeen', name_ar: 'الحرفيين' },
    { id: '6th-of-october', name_en: '6th of October', name_ar: 'السادس من أكتوبر' },
    { id: 'sheikh-zayed', name_en: 'Sheikh Zayed', name_ar: 'الشيخ زايد' },
    { id: 'shubra-el-kheima', name_en: 'Shubra El Kheima', name_ar: 'شبرا الخيمة' },
    { id: 'banha', name_en: 'Banha', name_ar: 'بنها' },
    { id: 'qalyub', name_en: 'Qalyub', name_ar: 'قليوب' },
    { id: 'obour', name_en: 'Obour', name_ar: 'العبور' },
    { id: 'borg-el-arab', name_en: 'Borg El Arab', name_ar: 'برج العرب' },
    { id: 'port-fouad', name_en: 'Port Fouad', name_ar: 'بورفؤاد' },
    { id: 'mansoura', name_en: 'Mansoura', name_ar: 'المنصورة' },
    { id: 'mit-ghamr', name_en: 'Mit Ghamr', name_ar: 'ميت غمر' },
    { id: 'zagazig', name_en: 'Zagazig', name_ar: 'الزقازيق' },
    { id: '10th-of-ramadan', name_en: '10th of Ramadan', name_ar: 'العاشر من رمضان' },
    { id: 'belbeis', name_en: 'Belbeis', name_ar: 'بلبيس' },
    { id: 'tanta', name_en: 'Tanta', name_ar: 'طنطا' },
    { id: 'el-mahalla-el-kubra', name_en: 'El Mahalla El Kubra', name_ar: 'المحلة الكبرى' },
    { id: 'shebin-el-kom', name_en: 'Shebin El Kom', name_ar: 'شبين الكوم' },
    { id: 'sadat-city', name_en: 'Sadat City', name_ar: 'مدينة السادات' },
    { id: 'damanhur', name_en: 'Damanhur', name_ar: 'دمنهور' },
    { id: 'kafr-el-dawwar', name_en: 'Kafr El Dawwar', name_ar: 'كفر الدوار' },
    { id: 'desouk', name_en: 'Desouk', name_ar: 'دسوق' },
    { id: 'new-damietta', name_en: 'New Damietta', name_ar: 'دمياط الجديدة' },
    { id: 'mallawi', name_en: 'Mallawi', name_ar: 'ملوي' },
    { id: 'girga', name_en: 'Girga', name_ar: 'جرجا' },
    { id: 'nag-hammadi', name_en: 'Nag Hammadi', name_ar: 'نجع حمادي' },
    { id: 'kom-ombo', name_en: 'Kom Ombo', name_ar: 'كوم أمبو' },
    { id: 'hurghada', name_en: 'Hurghada', name_ar: 'الغردقة' },
    { id: 'kharga', name_en: 'Kharga', name_ar: 'الخارجة' },
    { id: 'marsa-matrouh', name_en: 'Marsa Matrouh', name_ar: 'مرسى مطروح' },
    { id: 'arish', name_en: 'Arish', name_ar: 'العريش' },
    { id: 'el-tor', name_en: 'El Tor', name_ar: 'الطور' },
    { id: 'sharm-el-sheikh', name_en: 'Sharm El Sheikh', name_ar: 'شرم الشيخ' }
];

/** Drops the differences in spelling that people make when they type a name from a list. */
export function looseSpelling(name: string): string {
    return plainText(name).replace(/^ال|[ -]/g, '');
}

const cityById = new Map(cities.map((city) => [city.id, city]));
const idBySpelling = new Map(
    cities.flatMap(({ id, name_en, name_ar }) => [name_en, name_ar].map((name) => [looseSpelling(name), id] as const))
);

export function cityIdOf(typed: string): string | undefined {
    return idBySpelling.get(looseSpelling(typed));
}

/** A stored city is an id from the list, or the text that someone typed because his was missing. */
export function cityLabel(city: string, language: Language): string {
    const listed = cityById.get(city);
    return listed ? nameIn(language, listed) : city;
}
