-- As a key, the year is checked inside the index, so other years' requests cost a half no visit to the table.
drop index part_requests_by_model;
create index part_requests_by_model on part_requests (brand_id, model_key, expires_at desc, id desc, year)
    include (customer_id, section) where status = 'open';
