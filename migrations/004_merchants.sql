create table merchants (
    user_id uuid primary key references users,
    shop_name text not null check (char_length(shop_name) between 2 and 60),
    owner_name text not null check (char_length(owner_name) between 2 and 60),
    phone text not null,
    city text not null check (char_length(city) between 2 and 60),
    lat double precision check (lat between -90 and 90),
    lng double precision check (lng between -180 and 180),
    brand_ids text[] not null check (cardinality(brand_ids) between 1 and 30),
    status text not null default 'pending' check (status in ('pending', 'approved', 'suspended')),
    push_enabled boolean not null default true,
    rating real,
    created_at timestamptz(3) not null default now(),
    check ((lat is null) = (lng is null))
);
