create table users (
    id uuid primary key default new_id(),
    role text not null default 'customer' check (role in ('merchant', 'customer', 'admin')),
    name text not null default '' check (char_length(name) <= 60),
    -- Phone and e-mail are set only when verified by a code. The phone is empty after an e-mail sign-in.
    phone text not null default '',
    email text unique,
    language text not null default 'ar' check (language in ('ar', 'en')),
    created_at timestamptz(3) not null default now(),
    erased_at timestamptz(3)
);
create unique index users_phone on users (phone) where phone <> '';

-- One sign-in on one device. Deleting the row signs it out and drops its push token.
create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    push_token text unique,
    -- Hashes of the newest refresh token and of the one before it.
    refresh_hash bytea,
    previous_refresh_hash bytea,
    created_at timestamptz(3) not null default now(),
    expires_at timestamptz(3) not null default now() + interval '60 days'
);
create index sessions_user on sessions (user_id);

create function notice_session_ended() returns trigger language plpgsql as $$
begin
    insert into change_notices (topic, subject_id) values ('session_ended', old.id);
    return null;
end $$;
create trigger session_ended after delete on sessions for each row execute function notice_session_ended();

-- The destination and the code are both keyed hashes, so this table holds nothing personal.
create table sign_in_codes (
    destination_hash bytea primary key,
    code_hash bytea,
    tries int not null default 0,
    sent_at timestamptz(3) not null default now(),
    day_started_at timestamptz(3) not null default now(),
    sent_today int not null default 1
);

create table deletion_requests (
    id uuid primary key default new_id(),
    user_id uuid not null unique references users,
    status text not null default 'received' check (status in ('received', 'done')),
    created_at timestamptz(3) not null default now()
);
