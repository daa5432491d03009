-- A merchant searches only his brands, so each word is indexed under its brand. The lists that a search reads are
-- then short, where one list for each brand and one for each word would both have to be walked.
-- `words` is a tsvector or a tsquery as PostgreSQL prints it, where a space comes before each word but the first.
create function under_brand(brand text, words text) returns text language sql immutable as $$
    select replace(' ' || words, ' ''', ' ''' || brand || '/')
$$;

create function day_word(day integer) returns text language sql immutable as $$
    select '''=day:' || day::text || ''''
$$;

-- With the day in it, a search for a common word need read only the latest matches.
create function feed_words(brand text, search tsvector, expires_at timestamptz) returns tsvector
language plpgsql immutable set search_path from current as $$
begin
    return under_brand(brand, search::text || ' ' || day_word(day_number(expires_at)))::tsvector;
end $$;

drop index part_requests_search;
create index part_requests_search on part_requests using gin (feed_words(brand_id, search, expires_at))
with (fastupdate = off) where status = 'open' and is_searchable;
