import { defineWords } from './define';

export const shopWords = defineWords({
    homeTitle: { en: 'Imported used car parts in Egypt', ar: 'قطع غيار عربيات استيراد في مصر' },
    headline: { en: 'The part you need,', ar: 'القطعة اللي بتدوّر عليها،' },
    headlineEnd: { en: 'at the trader’s price', ar: 'بسعر التاجر' },
    pitch: {
        en: 'Search the prices that traders have given, or ask once and reach everyone who deals in your brand.',
        ar: 'دوّر في الأسعار اللي التجار حطّوها، أو اطلب مرة واحدة وطلبك يوصل لكل تجار ماركتك.'
    },
    search: { en: 'Search', ar: 'دوّر' },
    searchLabel: { en: 'Part, brand or model', ar: 'القطعة أو الماركة أو الموديل' },
    searchExample: { en: 'Corolla mirror', ar: 'فانوس كورولا' },
    brands: { en: 'Browse by brand', ar: 'اختار الماركة' },
    latest: { en: 'Latest prices', ar: 'أحدث الأسعار' },
    allParts: { en: 'All parts', ar: 'كل القطع' },
    howItWorks: { en: 'How it works', ar: 'بتشتغل إزاي؟' },
    stepAsk: { en: 'Ask once', ar: 'اطلب مرة واحدة' },
    stepAskHint: {
        en: 'Name the car and the part. Approved traders in that brand see it at once.',
        ar: 'اكتب العربية والقطعة، والتجار المعتمدين في الماركة يشوفوا طلبك على طول.'
    },
    stepCompare: { en: 'Compare prices', ar: 'قارن الأسعار' },
    stepCompareHint: {
        en: 'Each offer gives a price and a condition, with any warranty and photos.',
        ar: 'كل عرض فيه السعر والحالة، ومعاه الضمان والصور لو موجودين.'
    },
    stepAgree: { en: 'Agree in writing', ar: 'اتفق بالكتابة' },
    stepAgreeHint: {
        en: 'The chat keeps what you agreed. Accept, and you get the shop’s phone.',
        ar: 'المحادثة بتحفظ اتفاقكم. وافق على العرض ويظهر لك رقم المحل.'
    },
    notListed: { en: 'Not listed? A trader may still have it', ar: 'مش لاقيها؟ ممكن تكون عند تاجر' },
    notListedHint: {
        en: 'Traders import whole halves of cars, and list a part only when someone asks for it.',
        ar: 'التجار بيستوردوا أنصاص عربيات، والقطعة ما بتنزلش هنا غير لما حد يطلبها.'
    },
    filters: { en: 'Filters', ar: 'فلترة' },
    anyBrand: { en: 'All brands', ar: 'كل الماركات' },
    anyCity: { en: 'All cities', ar: 'كل المدن' },
    anyCondition: { en: 'Any', ar: 'أي حالة' },
    availableOnly: { en: 'Available only', ar: 'المتاح بس' },
    apply: { en: 'Show parts', ar: 'اعرض القطع' },
    clearFilters: { en: 'Clear the filters', ar: 'امسح الفلترة' },
    resultsFor: { en: 'Results for', ar: 'نتايج' },
    partsOf: { en: (brand: string) => `${brand} parts`, ar: (brand: string) => `قطع غيار ${brand}` },
    searchedFor: { en: 'Searched for', ar: 'دوّرنا على' },
    insteadOf: { en: 'instead of', ar: 'بدل' },
    pricesHere: { en: 'Prices on this page:', ar: 'الأسعار في الصفحة دي:' },
    nothingFound: { en: 'Nobody has priced this yet', ar: 'لسه محدش سعّر القطعة دي' },
    askForThis: { en: 'Ask for this part', ar: 'اطلب القطعة دي' },
    askHint: {
        en: 'Your request goes to every trader in this brand, and each sends you his own price.',
        ar: 'طلبك بيروح لكل تجار الماركة دي، وكل واحد يبعت لك سعره.'
    },
    reservedHint: {
        en: 'Another customer has reserved this one. Ask, and traders will price another.',
        ar: 'القطعة دي محجوزة لزبون تاني. اطلبها والتجار يسعّروا لك غيرها.'
    },
    soldHint: {
        en: 'This one was sold at this price. Ask, and traders will price another.',
        ar: 'القطعة دي اتباعت بالسعر ده. اطلبها والتجار يسعّروا لك غيرها.'
    },
    warranty: { en: 'Warranty', ar: 'الضمان' },
    notStated: { en: 'Not stated', ar: 'مش مذكور' },
    shopCity: { en: 'Shop’s city', ar: 'مكان المحل' },
    pricedOn: { en: 'Updated', ar: 'آخر تحديث' },
    noPhoto: { en: 'The trader added no photo.', ar: 'التاجر ما ضافش صورة للقطعة.' },
    similar: { en: 'Similar parts', ar: 'قطع شبهها' },
    gone: { en: 'This part is no longer available', ar: 'القطعة دي ما بقتش متاحة' },
    goneHint: {
        en: 'Its offer has ended. Ask for it, and traders will send you new prices.',
        ar: 'العرض بتاعها خلص. اطلبها والتجار يبعتوا لك أسعار جديدة.'
    }
});
