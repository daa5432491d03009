import { button, wordsIn } from './app';

const typed = {
    en: { shop: 'Nile Auto Halves', owner: 'Sayed Omar', search: 'toy', brand: 'Toyota', city: 'Cairo' },
    ar: { shop: 'أنصاص النيل', owner: 'سيد عمر', search: 'تويو', brand: 'تويوتا', city: 'القاهرة' }
};

/** Fills Shop setup for a Toyota shop in Cairo, short of saving. The phone comes filled in. */
export async function fillShopSetup(page, language) {
    const { account, common } = wordsIn(language);
    const { shop, owner, search, brand, city } = typed[language];
    await button(page, account.chooseBrands).click();
    await page.getByRole('textbox', { name: common.search }).fill(search);
    await page.getByRole('checkbox', { name: brand }).click();
    await button(page, common.done).click();
    await page.getByLabel(account.shopName).fill(shop);
    await page.getByLabel(account.ownerName).fill(owner);
    await page.getByRole('button', { name: common.chooseCity }).click();
    await page.getByRole('radio', { name: city, exact: true }).click();
}
