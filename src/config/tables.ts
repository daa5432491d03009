import type { Generated } from 'kysely';
import type { Language } from '@contract/language';
import type { MerchantStatus, User } from '@contract/records/account';

/** The tables that Kysely's builder reaches, in camel case. The others are reached through `statement`. */
export interface Tables {
    brands: { id: string; nameEn: string; nameAr: string; active: boolean; position: number };

    users: {
        id: Generated<string>;
        role: Generated<User['role']>;
        name: Generated<string>;
        phone: Generated<string>;
        email: string | null;
        language: Generated<Language>;
        createdAt: Generated<Date>;
        erasedAt: Date | null;
    };

    sessions: { id: Generated<string>; userId: string; pushToken: string | null };

    merchants: {
        userId: string;
        shopName: string;
        ownerName: string;
        phone: string;
        city: string;
        lat: number | null;
        lng: number | null;
        brandIds: string[];
        status: Generated<MerchantStatus>;
        pushEnabled: Generated<boolean>;
        rating: number | null;
    };
}
