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
    -- A copy, so that one index tells a merchant's sent offers from his expired ones.
    request_expires_at timestamptz(3) not null,
    created_at timestamptz(3) not null default now(),
    updated_at timestamptz(3) not null default now()
);
create unique index offers_one_active on offers (request_id, merchant_id) where status in ('sent', 'accepted');
create unique index offers_one_accepted on offers (request_id) where status in ('accepted', 'sold');
create index offers_request on offers (request_id, merchant_id, created_at desc, id desc);
create index offers_merchant on offers (merchant_id, created_at desc, id desc);
create index offers_merchant_status on offers (merchant_id, status, created_at desc, id desc, request_expires_at);
create index offers_merchant_sent on offers (merchant_id, request_expires_at) where status = 'sent';

-- Every clientId that priced a request, so that a late retry cannot undo a later edit.
create table offer_submissions (
    merchant_id uuid not null,
    request_id uuid not null,
    client_id text not null,
    offer_id uuid not null,
    primary key (merchant_id, request_id, client_id)
);

-- Only an open request holds sent offers, so its time alone decides.
create function offer_status(o offers, r part_requests) returns text language sql stable as $$
    select case when o.status = 'sent' and r.expires_at <= now() then 'expired' else o.status end
$$;

create function part_json(r part_requests) returns json language sql stable as $$
    select json_build_object('brandId', r.brand_id, 'model', r.model, 'year', r.year, 'partName', r.part_name)
$$;

create function offer_json(o offers, r part_requests) returns json language sql stable as $$
    select json_build_object(
        'id', o.id, 'requestId', o.request_id, 'merchantId', o.merchant_id, 'conversationId', o.conversation_id,
        'price', o.price, 'currency', o.currency, 'condition', o.condition, 'warrantyDays', o.warranty_days,
        'note', o.note, 'photoUrls', o.photo_urls, 'status', offer_status(o, r), 'version', o.version,
        'createdAt', iso_time(o.created_at), 'updatedAt', iso_time(o.updated_at), 'part', part_json(r))
$$;
