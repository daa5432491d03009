# PostgreSQL and Redis have no network at all. The server reaches them through Unix sockets,
# so nothing crosses even Docker's own bridge in the clear.
services:
  server:
    build: .
    init: true
    restart: unless-stopped
    stop_grace_period: 20s
    ports:
      - "443:8443"
    env_file: .env
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?Set PUBLIC_URL in .env}
      DATABASE_URL: postgres://market:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@localhost/market?host=/run/postgresql
      REDIS_URL: unix:///run/redis/redis.sock
      TLS_CERT: /certificates/fullchain.pem
      TLS_KEY: /certificates/privkey.pem
    volumes:
      - data:/data
      - ./certificates:/certificates:ro
      - postgres-socket:/run/postgresql
      - redis-socket:/run/redis
    depends_on:
      postgres:
        condition: service_healthy
      redis:
        condition: service_started

  postgres:
    image: postgres:17-bookworm
    restart: unless-stopped
    network_mode: none
    shm_size: 256mb
    environment:
      POSTGRES_USER: market
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
      POSTGRES_INITDB_ARGS: --auth=scram-sha-256
    volumes:
      - database:/var/lib/postgresql/data
      - postgres-socket:/var/run/postgresql
    healthcheck:
      # Over TCP, which the image's temporary server for first set-up does not answer.
      test: pg_isready -h 127.0.0.1 -U market
      interval: 2s
      retries: 30

  redis:
    image: redis:7-bookworm
    restart: unless-stopped
    network_mode: none
    command: redis-server --port 0 --save "" --unixsocket /data/redis.sock --unixsocketperm 666
    volumes:
      - redis-socket:/data

volumes:
  data:
  database:
  postgres-socket:
  redis-socket:
