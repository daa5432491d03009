create table conversations (
    id uuid primary key default new_id(),
    request_id uuid not null references part_requests,
    customer_id uuid not null references users,
    merchant_id uuid not null references users,
    last_seq integer not null default 0,
    last_message_at timestamptz(3) not null default now(),
    unread_merchant integer not null default 0 check (unread_merchant >= 0),
    unread_customer integer not null default 0 check (unread_customer >= 0),
    unique (request_id, merchant_id)
);
create index conversations_merchant on conversations (merchant_id, last_message_at desc, id desc);
create index conversations_customer on conversations (customer_id, last_message_at desc, id desc);
create index conversations_unread_merchant on conversations (merchant_id) include (unread_merchant)
    where unread_merchant > 0;
create index conversations_unread_customer on conversations (customer_id) include (unread_customer)
    where unread_customer > 0;

create table messages (
    id uuid primary key default new_id(),
    conversation_id uuid not null references conversations,
    seq integer not null,
    sender_id uuid not null references users,
    client_id text,
    kind text not null check (kind in ('text', 'image', 'offer_event')),
    body text not null default '' check (char_length(body) <= 2000),
    image_url text,
    event jsonb,
    sent_at timestamptz(3) not null default clock_timestamp(),
    delivered_at timestamptz(3),
    read_at timestamptz(3),
    unique (conversation_id, seq),
    check ((kind = 'offer_event') = (event is not null))
);
create unique index messages_once on messages (conversation_id, sender_id, client_id) where client_id is not null;

-- The thread between a request's customer and a merchant, new or existing. Lock the request first.
create function thread_for(r part_requests, merchant uuid) returns uuid language plpgsql as $$
declare
    thread_id uuid;
begin
    select id into thread_id from conversations where request_id = r.id and merchant_id = merchant;
    if not found then
        insert into conversations (request_id, customer_id, merchant_id) values (r.id, r.customer_id, merchant)
        returning id into thread_id;
    end if;
    return thread_id;
end $$;

-- The thread's row stays locked until commit, so messages become visible in the order of their numbers, without gaps.
create function append_message() returns trigger language plpgsql as $$
declare
    recipient uuid;
begin
    update conversations set
        last_seq = last_seq + 1,
        last_message_at = new.sent_at,
        unread_merchant = unread_merchant + (new.sender_id = customer_id)::integer,
        unread_customer = unread_customer + (new.sender_id = merchant_id)::integer
    where id = new.conversation_id and new.sender_id in (customer_id, merchant_id)
    returning last_seq, case new.sender_id when customer_id then merchant_id else customer_id end
    into new.seq, recipient;
    if not found then
        raise check_violation using message = 'Only the two sides of a thread can write in it';
    end if;
    -- Both sides read the same rows, so a message is delivered once it is stored.
    new.delivered_at := new.sent_at;
    if new.kind <> 'offer_event' then
        perform queue_job('push', jsonb_build_object('kind', 'message', 'userId', recipient, 'messageId', new.id));
    end if;
    return new;
end $$;
create trigger append_message before insert on messages for each row execute function append_message();

create function is_erased(person uuid) returns boolean language sql stable as $$
    select exists (select from users where id = person and erased_at is not null)
$$;

-- The thread is the record of what was agreed. A message can be marked read, or emptied when its sender is erased.
create function keep_messages() returns trigger language plpgsql as $$
declare
    allowed messages;
begin
    if tg_op = 'UPDATE' then
        allowed := old;
        allowed.read_at := coalesce(old.read_at, new.read_at);
        if new is not distinct from allowed then
            return new;
        end if;
        allowed.body := '';
        allowed.image_url := null;
        if new.client_id is null then
            allowed.client_id := null;
        end if;
        if new is not distinct from allowed and old.kind <> 'offer_event' and is_erased(old.sender_id) then
            return new;
        end if;
    end if;
    raise check_violation using message = 'Messages cannot be edited or deleted';
end $$;
create trigger keep_messages before update or delete on messages for each row execute function keep_messages();
create trigger keep_all_messages before truncate on messages execute function keep_messages();

create function message_json(m messages) returns json language sql stable as $$
    select json_build_object(
        'id', m.id, 'conversationId', m.conversation_id, 'senderId', m.sender_id, 'seq', m.seq,
        'clientId', m.client_id, 'kind', m.kind, 'body', m.body, 'imageUrl', m.image_url, 'event', m.event,
        'sentAt', iso_time(m.sent_at), 'deliveredAt', iso_time(m.delivered_at), 'readAt', iso_time(m.read_at))
$$;
