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
    -- What a half is matched by: the model in any spelling, and the end of the car where the part sits.
    model_key text not null default '',
    section text not null default 'either' check (section in ('front', 'rear', 'either')),
    client_id text,
    -- Keeps long-expired requests out of the search index. No rule reads it: a chore clears it some time after expiry.
    is_searchable boolean not null default true,
    created_at timestamptz(3) not null default now(),
    -- Hours, since a day's length depends on the session's time zone.
    expires_at timestamptz(3) not null default now() + interval '336 hours'
    -- Room on each page lets a new offer count be written without touching the indexes.
) with (fillfactor = 90);

create function day_number(moment timestamptz) returns integer language sql immutable as $$
    select (moment at time zone 'UTC')::date - date '1970-01-01'
$$;

-- The two ordered indexes hold every column that the visibility rule reads, so a page is chosen without the table.
create index part_requests_feed on part_requests (brand_id, expires_at desc, id desc)
    include (customer_id) where status = 'open';
create index part_requests_by_model on part_requests (brand_id, model_key, expires_at desc, id desc)
    include (customer_id, year, section) where status = 'open';
-- With the day in it, a search for a common word need read only the latest matches.
create index part_requests_search on part_requests using gin (search, (array[day_number(expires_at)]))
    with (fastupdate = off) where status = 'open' and is_searchable;
create index part_requests_customer on part_requests (customer_id, created_at desc, id desc);
create unique index part_requests_once on part_requests (customer_id, client_id) where client_id is not null;

create function make_searchable() returns trigger language plpgsql as $$
begin
    new.is_searchable := true;
    return new;
end $$;
create trigger make_searchable before update of expires_at on part_requests
    for each row execute function make_searchable();

-- Expiry is never written to a row. Reads, triggers and the admin views all ask these functions,
-- which PostgreSQL inlines, so that the indexes still apply.
create function request_is_open(r part_requests) returns boolean language sql stable as $$
    select r.status = 'open' and r.expires_at > now()
$$;

create function request_status(r part_requests) returns text language sql stable as $$
    select case when r.status = 'open' and not request_is_open(r) then 'expired' else r.status end
$$;

-- The visibility rule: a merchant sees a request of a brand that he follows, if it is another's and open.
create function merchant_follows(m merchants, brand_id text) returns boolean language sql stable as $$
    select m.status = 'approved' and brand_id = any (m.brand_ids)
$$;

create function merchant_serves(m merchants, r part_requests) returns boolean language sql stable as $$
    select merchant_follows(m, r.brand_id) and r.customer_id <> m.user_id
$$;

create function merchant_sees(m merchants, r part_requests) returns boolean language sql stable as $$
    select merchant_serves(m, r) and request_is_open(r)
$$;

create function half_matches(h merchant_halves, r part_requests) returns boolean language sql immutable as $$
    select r.brand_id = h.brand_id and r.model_key = h.model_key and r.year between h.year_from and h.year_to
        and (h.section = 'whole' or r.section = 'either' or r.section = h.section)
$$;

create function request_json(r part_requests) returns json language sql stable as $$
    select json_build_object(
        'id', r.id, 'customerId', r.customer_id, 'brandId', r.brand_id, 'model', r.model, 'year', r.year,
        'partName', r.part_name, 'description', r.description, 'vin', r.vin, 'photoUrls', r.photo_urls,
        'city', r.city, 'status', request_status(r), 'offerCount', r.offer_count,
        'createdAt', iso_time(r.created_at), 'expiresAt', iso_time(r.expires_at))
$$;

-- All that a merchant learns of a customer's name. "Abd" and "Abu" are no names without the next word.
create function given_name(name text) returns text language sql immutable as $$
    select coalesce(substring(name from '(?i)^(?:(?:عبد|أبو|ابو|أم|ام|abd|abdel|abdul|abu|abou) (?:[ae]l )?)?[^ ]+'), '')
$$;

create table request_skips (
    request_id uuid not null references part_requests on delete cascade,
    merchant_id uuid not null references merchants on delete cascade,
    skipped_at timestamptz(3) not null default now(),
    primary key (request_id, merchant_id)
);
create index request_skips_latest on request_skips (merchant_id, skipped_at desc, request_id desc);

-- Requests that a push may still have to count. Posting adds a row; the digest then gives it a round. Rounds are
-- numbered under one lock, so unlike times or serial ids they cannot be committed out of order.
create sequence digest_rounds;
create table request_arrivals (
    request_id uuid primary key references part_requests on delete cascade,
    brand_id text not null,
    round bigint
);
create index request_arrivals_round on request_arrivals (round, brand_id);

create table feed_digests (
    merchant_id uuid primary key references merchants on delete cascade,
    -- The first round that he has not been told of; null when nothing waits.
    waiting_since bigint,
    has_half boolean not null default false,
    pushed_at timestamptz(3) not null default '-infinity'
);
