import { Refusal } from '../refusal';

/** What a query found out about a merchant and a request, by `ACCESS_COLUMNS`. */
export interface RequestAccess {
    serves: boolean | null;
    isOpen: boolean;
}

export const ACCESS_COLUMNS = 'merchant_serves(m, r) as serves, request_is_open(r) as is_open';

/** Outside his brands a request does not exist. Inside them he may learn that it has ended. */
export function requireVisible<Row extends RequestAccess>(row: Row | undefined): Row {
    if (!row?.serves) throw new Refusal('not_found');
    if (!row.isOpen) throw new Refusal('request_unavailable');
    return row;
}
