-- Both steps of a deletion are triggers, so that a plain edit in the console does all that the API does.

-- Takes the user out of the market. The triggers on offers and requests tell the other sides.
create function withdraw_user(person uuid) returns void language plpgsql as $$
begin
    delete from sessions where user_id = person;
    -- Requests are locked before their offers, as everywhere.
    perform from part_requests where id = any (array(
        select id from part_requests where customer_id = person and status in ('open', 'fulfilled')
        union select request_id from offers where merchant_id = person and status in ('sent', 'accepted')))
    order by id for no key update;

    -- A merchant whose offer he had accepted still marks it sold or not sold, but cannot reopen a closed request.
    update part_requests r set status = 'closed'
    where customer_id = person and status in ('open', 'fulfilled')
        and not exists (select from offers o where o.request_id = r.id and o.status = 'sold');
    update offers o set status = case o.status when 'sent' then 'withdrawn' else 'not_sold' end
    from part_requests r
    where o.merchant_id = person and r.id = o.request_id and offer_status(o, r) in ('sent', 'accepted');
end $$;

-- Keeps only what is the other side's record too: the part, the prices and the offer events.
create function erase_user(person uuid) returns void language plpgsql as $$
begin
    -- First, since it is what lets his messages and settled offers be emptied.
    update users set name = '', phone = '', email = null, erased_at = now() where id = person;
    delete from merchants where user_id = person;
    delete from offer_submissions where merchant_id = person;

    update offers set note = null, photo_urls = '{}' where merchant_id = person;
    -- His listings are hidden already; this drops the shop's city from them.
    perform publish_listing(o, r) from offers o join part_requests r on r.id = o.request_id where o.merchant_id = person;

    update part_requests set
        description = null, vin = null, photo_urls = '{}', client_id = null,
        model = mask_contacts(model), part_name = mask_contacts(part_name), city = mask_contacts(city),
        model_key = case when model = mask_contacts(model) then model_key else '' end
    where customer_id = person;

    update messages set body = '', image_url = null, client_id = null
    where sender_id = person and kind <> 'offer_event'
        and conversation_id = any (array(select id from conversations where person in (customer_id, merchant_id)));

    -- From now on nobody is served them, and a running server removes their files within seconds.
    update photos set clear_at = now() - interval '1 second' where owner_id = person;
end $$;

create function carry_out_deletion() returns trigger language plpgsql as $$
begin
    if old.status = 'done' or new.user_id <> old.user_id then
        raise check_violation using message = 'A deletion cannot be undone or moved to another user';
    end if;
    -- Again on completion, for anything that was on its way in when he asked.
    perform withdraw_user(new.user_id);
    if new.status = 'done' then
        perform erase_user(new.user_id);
    end if;
    return null;
end $$;

create trigger begin_deletion after insert on deletion_requests for each row execute function carry_out_deletion();
create trigger complete_deletion after update on deletion_requests for each row
    when (new.status <> old.status or new.user_id <> old.user_id) execute function carry_out_deletion();
