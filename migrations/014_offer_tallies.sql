-- How many offers a merchant has in each stored status: the sum of his rows for it.
create table offer_tallies (
    id bigint generated always as identity primary key,
    merchant_id uuid not null,
    status text not null,
    count integer not null
) with (fillfactor = 70);
create index offer_tallies_merchant on offer_tallies (merchant_id, status);

-- A row that another transaction holds is passed over, so a tally never waits and cannot deadlock.
create function tally_offers(o offers, change integer) returns void language plpgsql as $$
begin
    update offer_tallies set count = count + change where id = (
        select id from offer_tallies where merchant_id = o.merchant_id and status = o.status
        limit 1 for no key update skip locked);
    if not found then
        insert into offer_tallies (merchant_id, status, count) values (o.merchant_id, o.status, change);
    end if;
end $$;

create function keep_offer_tallies() returns trigger language plpgsql as $$
begin
    if tg_op <> 'INSERT' then perform tally_offers(old, -1); end if;
    if tg_op <> 'DELETE' then perform tally_offers(new, 1); end if;
    return null;
end $$;
create trigger keep_offer_tallies after insert or delete or update of status on offers
for each row execute function keep_offer_tallies();

create function recount_offers() returns void language sql as $$
    lock table offers in share mode;
    delete from offer_tallies;
    insert into offer_tallies (merchant_id, status, count)
    select merchant_id, status, count(*) from offers group by merchant_id, status;
$$;
select recount_offers();
