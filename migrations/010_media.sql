create table photos (
    id uuid primary key,
    owner_id uuid not null references users,
    -- When the files and this row are removed. Null while the photo is attached to something.
    clear_at timestamptz default now() + interval '24 hours'
);
create index photos_owner on photos (owner_id);
create index photos_to_clear on photos (clear_at) where clear_at is not null;

-- What a photo is attached to, which decides who may see it.
create table photo_uses (
    photo_id uuid not null references photos on delete cascade,
    kind text not null check (kind in ('request', 'offer', 'conversation')),
    record_id uuid not null,
    primary key (photo_id, record_id)
);

-- A photo that an edit takes off its last offer gets another day, like a new upload.
create function detach_offer_photos() returns trigger language plpgsql as $$
declare
    removed uuid[] := array(
        select right(url, 36)::uuid from unnest(old.photo_urls) url
        where url <> all (new.photo_urls) and url ~ '^/media/[0-9a-f-]{36}$');
begin
    -- Waits for anyone attaching one of them elsewhere, so that the check below sees that use.
    perform from photos where id = any (removed) order by id for no key update;
    delete from photo_uses where photo_id = any (removed) and record_id = old.id;
    update photos p set clear_at = now() + interval '24 hours'
    where id = any (removed) and clear_at is null and not exists (select from photo_uses where photo_id = p.id);
    return null;
end $$;

create trigger detach_offer_photos after update of photo_urls on offers
for each row when (not old.photo_urls <@ new.photo_urls) execute function detach_offer_photos();
