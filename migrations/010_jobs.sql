-- The one way into pg-boss's queue, for the server and for triggers. pg-boss makes its tables after the migrations.
-- The wait doubles from about a second, so 17 retries span more than 24 hours. A job that is still being worked on
-- after 20 seconds is taken to have lost its server.
create function queue_job(queue text, job jsonb) returns void language plpgsql as $$
begin
    insert into pgboss.job (name, data, retry_limit, retry_delay, retry_backoff, expire_in)
    values (queue, job, 17, 1, true, interval '20 seconds');
end $$;
