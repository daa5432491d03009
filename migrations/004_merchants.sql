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
    -- When the status or the brands last changed. Every server moves its sockets between rooms by it.
    access_changed_at timestamptz(3) not null default now(),
    check ((lat is null) = (lng is null))
);
create index merchants_access_changed on merchants (access_changed_at);

-- A trigger, so that an edit in the console has the same effects as one through the API.
create function note_access_change() returns trigger language plpgsql as $$
begin
    new.access_changed_at := clock_timestamp();
    insert into change_notices (topic, subject_id) values ('shop_changed', new.user_id);
    return new;
end
$$;
create trigger note_access_change before update of status, brand_ids on merchants
    for each row when (new.status <> old.status or new.brand_ids <> old.brand_ids)
    execute function note_access_change();

-- Servers need about a second to move his sockets. Until well after that, the rooms that he is in prove nothing.
create function access_just_changed(m merchants) returns boolean language sql stable as $$
    select m.access_changed_at > now() - interval '20 seconds'
$$;

create table merchant_halves (
    merchant_id uuid not null references merchants on delete cascade,
    position integer not null,
    brand_id text not null references brands,
    model text not null check (char_length(model) between 1 and 60),
    -- The same for every spelling of a model, in either script.
    model_key text not null,
    year_from integer not null check (year_from >= 1970),
    year_to integer not null check (year_to >= year_from),
    section text not null check (section in ('front', 'rear', 'whole')),
    primary key (merchant_id, position)
);
create index merchant_halves_car on merchant_halves (brand_id, model_key, merchant_id);
