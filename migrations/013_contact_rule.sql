-- What counts as a phone number or an e-mail address. The server writes it at start, from contacts.ts.
create table contact_rule (
    only_row boolean primary key default true check (only_row),
    pattern text not null
);
insert into contact_rule (pattern) values (contact_pattern());

create or replace function contact_pattern() returns text language sql stable as $$
    select pattern from contact_rule
$$;
alter function mask_found_contacts stable;
alter function mask_contacts stable;

-- A wider rule holds for the stored listings too.
create function mask_listings_again() returns trigger language plpgsql as $$
begin
    perform publish_listing(o, r)
    from public_listings l join offers o on o.id = l.id join part_requests r on r.id = o.request_id
    where (l.model, l.part_name, l.city) <> (mask_contacts(l.model), mask_contacts(l.part_name), mask_contacts(l.city));
    return null;
end $$;
create trigger mask_listings_again after update on contact_rule
for each row when (new.pattern <> old.pattern) execute function mask_listings_again();
