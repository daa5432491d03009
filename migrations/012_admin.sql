-- The administrator has no screens. He reads these views and edits the tables.
create schema admin;

create view admin.waiting_shops as
select m.user_id, m.shop_name, m.owner_name, m.phone, coalesce(nullif(u.phone, ''), u.email) as signs_in_with,
    m.city, array_to_string(m.brand_ids, ', ') as brands, m.created_at
from merchants m
join users u on u.id = m.user_id
where m.status = 'pending' and not exists (select from deletion_requests d where d.user_id = m.user_id)
order by m.created_at;

-- Days left goes below zero once the 30 days have passed.
create view admin.deletions as
select d.user_id, u.name, coalesce(nullif(u.phone, ''), u.email) as signs_in_with, m.shop_name, d.status, d.created_at,
    case when d.status = 'received' then 30 - floor(extract(epoch from now() - d.created_at) / 86400)::integer end
        as days_left
from deletion_requests d
join users u on u.id = d.user_id
left join merchants m on m.user_id = d.user_id
order by d.status = 'done', d.created_at;

create view admin.requests as
select r.id, r.customer_id, r.brand_id, r.model, r.year, r.part_name, r.city, request_status(r) as status,
    r.offer_count, r.created_at, r.expires_at
from part_requests r;

create view admin.offers as
select o.id, o.request_id, o.merchant_id, m.shop_name, r.part_name, o.price, o.condition, offer_status(o, r) as status,
    o.conversation_id, o.created_at, o.updated_at
from offers o
join part_requests r on r.id = o.request_id
left join merchants m on m.user_id = o.merchant_id;

create function announce_approval() returns trigger language plpgsql as $$
begin
    perform queue_job('push', jsonb_build_object('kind', 'shop_approved', 'userId', new.user_id));
    return null;
end $$;

create trigger announce_approval after update of status on merchants for each row
    when (new.status = 'approved' and old.status <> 'approved') execute function announce_approval();
