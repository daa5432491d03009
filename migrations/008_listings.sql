-- Triggers on offers keep this table in step.
create table public_listings (
    id uuid primary key references offers,
    offer_id uuid generated always as (id) stored,
    brand_id text not null,
    model text not null,
    year integer not null,
    part_name text not null,
    price integer not null,
    city text not null,
    photo_url text,
    state text not null default 'live' check (state in ('live', 'hidden')),
    created_at timestamptz(3) not null default now()
);
