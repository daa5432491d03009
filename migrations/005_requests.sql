create table part_requests (
    id uuid primary key default new_id(),
    customer_id uuid not null references users,
    brand_id text not null references brands,
    model text not null check (char_length(model) between 1 and 60),
    year integer not null check (year between 1970 and extract(year from now()) + 1),
    part_name text not null check (char_length(part_name) between 2 and 80),
    description text check (char_length(description) <= 500),
    vin text check (char_length(vin) <= 17),
    photo_urls text[] not null default '{}' check (cardinality(photo_urls) <= 4),
    city text not null check (char_length(city) between 2 and 60),
    status text not null default 'open' check (status in ('open', 'fulfilled', 'closed', 'expired')),
    offer_count integer not null default 0 check (offer_count >= 0),
    -- Brand, model and part name as the server folds them. Listings copy it.
    search tsvector not null default '',
    client_id text,
    created_at timestamptz(3) not null default now(),
    -- Hours, since a day's length depends on the session's time zone.
    expires_at timestamptz(3) not null default now() + interval '336 hours'
);
create index part_requests_feed on part_requests (brand_id, expires_at desc, id desc) where status = 'open';
create index part_requests_customer on part_requests (customer_id, created_at desc, id desc);
create unique index part_requests_once on part_requests (customer_id, client_id) where client_id is not null;

-- Expiry is never written to a row. Reads, triggers and the admin views all ask these functions,
-- which PostgreSQL inlines, so that the indexes still apply.
create function request_is_open(r part_requests) returns boolean language sql stable as $$
    select r.status = 'open' and r.expires_at > now()
$$;

create function request_status(r part_requests) returns text language sql stable as $$
    select case when r.status = 'open' and not request_is_open(r) then 'expired' else r.status end
$$;

-- The visibility rule: a merchant sees a request if he serves it and it is open.
create function merchant_serves(m merchants, r part_requests) returns boolean language sql stable as $$
    select m.status = 'approved' and r.brand_id = any (m.brand_ids) and r.customer_id <> m.user_id
$$;

create function merchant_sees(m merchants, r part_requests) returns boolean language sql stable as $$
    select merchant_serves(m, r) and request_is_open(r)
$$;
