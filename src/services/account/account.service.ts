import type { Account, User } from '@contract/records/account';
import type { Queries } from '../../config/database';
import { statement } from '../../config/statement';
import { found } from '../refusal';
import { readShop } from '../shop/shop-read.service';

const selectUser = statement<[id: string], User>(`
    select id, role, name, phone, email, language, iso_time(created_at) as created_at from users where id = $1`);

const selectByPhone = statement<[phone: string], unknown>(`select from users where phone = $1 and phone <> ''`);

const updateUser = statement<[id: string, name?: string, language?: string], never>(
    'update users set name = coalesce($2, name), language = coalesce($3, language) where id = $1'
);

export async function readAccount(db: Queries, userId: string): Promise<Account> {
    const [[user], merchant] = await Promise.all([selectUser(db, userId), readShop(db, userId)]);
    return { user: found(user), merchant };
}

export async function editAccount(
    db: Queries,
    userId: string,
    { name, language }: Partial<Pick<User, 'name' | 'language'>>
): Promise<Account> {
    await updateUser(db, userId, name, language);
    return readAccount(db, userId);
}

export async function hasAccount(db: Queries, phone: string): Promise<boolean> {
    return (await selectByPhone(db, phone)).length > 0;
}
