-- An offer moves by a plain insert or update, whether from the server or the console. These triggers refuse an
-- illegal move, and carry the listing, the request, the chat event and the push along with a legal one.

-- The pairs of contract/offer-moves.ts. A test holds the two in agreement.
create function offer_may_move(from_status text, to_status text) returns boolean language sql immutable as $$
    select (from_status, to_status) in (
        ('sent', 'sent'), ('sent', 'withdrawn'), ('sent', 'accepted'), ('sent', 'rejected'),
        ('accepted', 'sold'), ('accepted', 'not_sold'))
$$;

-- The server names who acts, for the length of its transaction, and so takes on announcing the moves itself.
-- Each call starts a fresh list of events, or many offers in one transaction would each describe all before them.
create function act_as(person uuid) returns text language sql as $$
    select set_config('market.actor', person::text, true) || set_config('market.events', '', true)
$$;

create function acting_user() returns uuid language sql stable as $$
    select nullif(current_setting('market.actor', true), '')::uuid
$$;

-- The ids of the offer events that this transaction has added since `act_as`.
create function own_offer_events() returns uuid[] language sql as $$
    select coalesce(nullif(current_setting('market.events', true), ''), '{}')::uuid[]
$$;

-- What sockets are told about each of these events.
create function offer_news(event_ids uuid[]) returns json language plpgsql as $$
declare
    event_id uuid;
    news json[] := '{}';
begin
    foreach event_id in array event_ids loop
        news := news || (
            select json_build_object('offer', offer_json(o, r), 'message', message_json(m),
                'customerId', r.customer_id, 'requestIsOpen', request_is_open(r))
            from messages m
            join offers o on o.id = (m.event ->> 'offerId')::uuid
            join part_requests r on r.id = o.request_id
            where m.id = event_id);
    end loop;
    return to_json(news);
end $$;

-- The English of contract/offer-events.ts. A test holds the two in agreement.
create function offer_event_text(event_type text, o offers) returns text language sql stable as $$
    select case event_type
            when 'offered' then 'Offered'
            when 'changed' then 'Changed to'
            else upper(left(event_type, 1)) || replace(substr(event_type, 2), '_', ' ') || ' at'
        end
        || ' EGP ' || to_char(o.price, 'FM99,999,999') || ', ' || replace(o.condition, '_', ' ')
        || case o.warranty_days when 0 then ', no warranty' else coalesce(', ' || o.warranty_days || '-day warranty', '') end
$$;

create function add_offer_event(event_type text, o offers, r part_requests) returns void language plpgsql as $$
declare
    event_id uuid;
begin
    insert into messages (conversation_id, sender_id, kind, body, event, sent_at)
    values (
        o.conversation_id,
        case when event_type in ('accepted', 'rejected') then r.customer_id else coalesce(acting_user(), o.merchant_id) end,
        'offer_event',
        offer_event_text(event_type, o),
        jsonb_build_object('type', event_type, 'offerId', o.id, 'price', o.price, 'condition', o.condition,
            'warrantyDays', o.warranty_days),
        o.updated_at)
    returning id into event_id;
    if acting_user() is null then
        insert into change_notices (topic, subject_id) values ('offer_changed', event_id);
    else
        perform set_config('market.events', (own_offer_events() || event_id)::text, true);
    end if;
end $$;

create function queue_offer_push(kind text, recipient uuid, o offers) returns void language plpgsql as $$
begin
    perform queue_job('push', jsonb_build_object('kind', kind, 'userId', recipient, 'offerId', o.id));
end $$;

create function admit_offer() returns trigger language plpgsql as $$
declare
    r part_requests;
begin
    select * into r from part_requests where id = new.request_id for no key update;
    if new.status <> 'sent' or request_is_open(r) is not true then
        raise check_violation using message = 'An offer starts as sent, on an open request';
    end if;
    new.conversation_id := thread_for(r, new.merchant_id);
    new.request_expires_at := r.expires_at;
    return new;
end $$;
create trigger admit_offer before insert on offers for each row execute function admit_offer();

create function follow_new_offer() returns trigger language plpgsql as $$
declare
    r part_requests;
begin
    update part_requests set offer_count = offer_count + 1 where id = new.request_id returning * into r;
    perform publish_listing(new, r);
    perform add_offer_event('offered', new, r);
    perform queue_offer_push('offer_new', r.customer_id, new);
    return null;
end $$;
create trigger follow_new_offer after insert on offers for each row execute function follow_new_offer();

create function same_terms(a offers, b offers) returns boolean language sql immutable as $$
    select (a.price, a.condition, a.warranty_days, a.note, a.photo_urls)
        is not distinct from (b.price, b.condition, b.warranty_days, b.note, b.photo_urls)
$$;

create function check_offer_move() returns trigger language plpgsql as $$
declare
    r part_requests;
    erased offers := old;
begin
    if (new.id, new.request_id, new.merchant_id, new.conversation_id, new.version)
        <> (old.id, old.request_id, old.merchant_id, old.conversation_id, old.version) then
        raise check_violation using message = 'An offer keeps its id, request, merchant, thread and version';
    end if;
    erased.note := null;
    erased.photo_urls := '{}';
    if new.status = old.status and (same_terms(new, old) or same_terms(new, erased) and is_erased(old.merchant_id)) then
        return new;
    end if;

    select * into r from part_requests where id = old.request_id for no key update;
    if not offer_may_move(offer_status(old, r), new.status) then
        raise check_violation using message = format('An offer cannot go from %s to %s', offer_status(old, r), new.status);
    end if;
    if new.status = old.status then
        new.version := old.version + 1;
    elsif not same_terms(new, old) then
        raise check_violation using message = 'The terms of an offer cannot change with its status';
    end if;
    new.updated_at := clock_timestamp();
    return new;
end $$;
create trigger check_offer_move before update on offers for each row execute function check_offer_move();

-- Gives the request as it then stands. One that was closed stays closed.
create function reopen_request(request uuid) returns part_requests language plpgsql as $$
declare
    r part_requests;
begin
    update part_requests set status = 'open' where id = request and status = 'fulfilled';
    select * into r from part_requests where id = request;
    perform queue_job('push', jsonb_build_object('kind', 'request_reopened', 'userId', m.user_id, 'requestId', r.id))
    from (
        select distinct on (merchant_id) merchant_id, status from offers
        where request_id = r.id order by merchant_id, created_at desc, id desc) latest
    join merchants m on m.user_id = latest.merchant_id
    where latest.status = 'rejected' and merchant_sees(m, r);
    return r;
end $$;

create function follow_offer_move() returns trigger language plpgsql as $$
declare
    r part_requests;
    event_type text := case when new.status <> old.status then new.status when new.version <> old.version then 'changed' end;
begin
    if event_type = 'accepted' then
        update part_requests set status = 'fulfilled' where id = new.request_id returning * into r;
        perform queue_offer_push('offer_accepted', new.merchant_id, new);
    elsif event_type = 'not_sold' then
        r := reopen_request(new.request_id);
    else
        select * into r from part_requests where id = new.request_id;
    end if;
    if event_type = 'changed' then
        perform queue_offer_push('offer_changed', r.customer_id, new);
    end if;
    perform publish_listing(new, r);
    if event_type is not null then
        perform add_offer_event(event_type, new, r);
    end if;
    return null;
end $$;
create trigger follow_offer_move after update on offers for each row when (old is distinct from new)
    execute function follow_offer_move();

create function end_request() returns trigger language plpgsql as $$
begin
    update offers o set status = 'rejected' where o.request_id = new.id and offer_status(o, new) = 'sent';
    if new.status <> 'fulfilled' and acting_user() is null then
        insert into change_notices (topic, subject_id) values ('request_closed', new.id);
    end if;
    return null;
end $$;
create trigger end_request after update of status on part_requests for each row
    when (old.status = 'open' and new.status <> 'open') execute function end_request();

create function copy_request_expiry() returns trigger language plpgsql as $$
begin
    update offers set request_expires_at = new.expires_at where request_id = new.id;
    return null;
end $$;
create trigger copy_request_expiry after update of expires_at on part_requests for each row
    execute function copy_request_expiry();

-- Lays the given terms over an offer's own. A key that is absent leaves its term as it is.
create function edit_offer(o offers, terms jsonb) returns void language plpgsql as $$
declare
    edited offers := jsonb_populate_record(o, terms);
begin
    update offers set (price, condition, warranty_days, note, photo_urls)
        = (edited.price, edited.condition, edited.warranty_days, edited.note, edited.photo_urls)
    where id = o.id and not same_terms(o, edited);
end $$;

-- All of POST /offers, in one round trip. The outcome is `created`, `existing`, or the code of a refusal.
create function price_request(
    merchant uuid, request uuid, submission text, terms jsonb, out outcome text, out offer_id uuid, out news json
) language plpgsql as $$
declare
    r part_requests;
    o offers;
begin
    select * into r from part_requests where id = request for no key update;
    outcome := 'existing';
    if submission is not null then
        select s.offer_id into offer_id from offer_submissions s
        where s.merchant_id = merchant and s.request_id = request and s.client_id = submission;
        if found then
            news := '[]';
            return;
        end if;
    end if;
    if not exists (select from merchants m where m.user_id = merchant and merchant_serves(m, r)) then
        outcome := 'not_found';
        return;
    elsif not request_is_open(r) then
        outcome := 'request_unavailable';
        return;
    end if;

    perform act_as(merchant);
    select * into o from offers where request_id = request and merchant_id = merchant and status = 'sent';
    if found then
        perform edit_offer(o, terms);
        offer_id := o.id;
    else
        o := jsonb_populate_record(o, terms);
        insert into offers (request_id, merchant_id, price, condition, warranty_days, note, photo_urls, created_at, updated_at)
        values (request, merchant, o.price, o.condition, o.warranty_days, o.note, coalesce(o.photo_urls, '{}'),
            clock_timestamp(), clock_timestamp())
        returning id into offer_id;
        outcome := 'created';
    end if;
    if submission is not null then
        insert into offer_submissions values (merchant, request, submission, offer_id);
    end if;
    news := offer_news(own_offer_events());
end $$;
