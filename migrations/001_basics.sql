-- A version 7 UUID: the time comes first, so new rows land together at the end of each index.
create function new_id() returns uuid language sql volatile as $$
    select encode(set_bit(set_bit(overlay(uuid_send(gen_random_uuid())
        placing substring(int8send((extract(epoch from clock_timestamp()) * 1000)::bigint) from 3)
        from 1 for 6), 52, 1), 53, 1), 'hex')::uuid
$$;

create function iso_time(moment timestamptz) returns text language sql stable as $$
    select to_char(moment at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
$$;

-- How servers learn of edits made in the console. They poll, since the embedded database misroutes NOTIFY.
create table change_notices (
    id bigint generated always as identity primary key,
    topic text not null,
    subject_id uuid not null
);
