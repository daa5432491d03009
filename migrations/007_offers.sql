create table offers (
    id uuid primary key default new_id(),
    request_id uuid not null references part_requests,
    -- A user, not a shop: the offer stays in the customer's record after the shop is erased.
    merchant_id uuid not null references users,
    conversation_id uuid not null references conversations,
    price integer not null check (price between 1 and 10000000),
    currency text not null default 'EGP' check (currency = 'EGP'),
    condition text not null check (condition in ('used_original', 'new', 'refurbished')),
    warranty_days integer check (warranty_days between 0 and 365),
    note text check (char_length(note) <= 300),
    photo_urls text[] not null default '{}' check (cardinality(photo_urls) <= 4),
    status text not null default 'sent'
        check (status in ('sent', 'accepted', 'rejected', 'withdrawn', 'sold', 'not_sold', 'expired')),
    version integer not null default 1,
    created_at timestamptz(3) not null default now(),
    updated_at timestamptz(3) not null default now()
);
create unique index offers_one_active on offers (request_id, merchant_id) where status in ('sent', 'accepted');
create unique index offers_one_accepted on offers (request_id) where status in ('accepted', 'sold');

create function offer_status(o offers, r part_requests) returns text language sql stable as $$
    select case when o.status = 'sent' and request_status(r) = 'expired' then 'expired' else o.status end
$$;
