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
    sent_at timestamptz(3) not null default now(),
    delivered_at timestamptz(3),
    read_at timestamptz(3),
    unique (conversation_id, seq),
    check ((kind = 'offer_event') = (event is not null))
);
create unique index messages_once on messages (conversation_id, sender_id, client_id) where client_id is not null;
