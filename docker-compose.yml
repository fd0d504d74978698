# Reads .env in this directory. See docs/deployment.md.
name: cairnwell

services:
  server:
    build: .
    restart: unless-stopped
    read_only: true
    cap_drop: [ALL]
    security_opt: ['no-new-privileges:true']
    # The server takes up to 20 s to finish its open requests.
    stop_grace_period: 30s
    ports:
      # Plain HTTP, so only a reverse proxy on this host may reach it.
      - '127.0.0.1:3000:3000'
    env_file: .env
    environment:
      DATABASE_URL: postgres://cairnwell:${POSTGRES_PASSWORD}@postgres/cairnwell
      ERASURE_LOG_DIRECTORY: /var/lib/cairnwell/erasures
      HOST: 0.0.0.0
      PORT: 3000
      # Required. A proxy on the host connects from the network's gateway; add any CDN in front of it.
      TRUSTED_PROXIES: ${TRUSTED_PROXIES:-172.28.0.1}
    volumes:
      # A restore replays this log, so it must outlive every backup of postgres-data.
      - erasure-log:/var/lib/cairnwell/erasures
    # Docker's default driver discards a container's log at each upgrade.
    logging:
      driver: journald
      options:
        tag: cairnwell
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    image: postgres:17-bookworm
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: cairnwell
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD in .env}
    volumes:
      - postgres-data:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, because the temporary server that initialises the volume has only a socket.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=cairnwell]
      interval: 5s
      timeout: 5s
      retries: 12

networks:
  default:
    ipam:
      config:
        - subnet: 172.28.0.0/24
          gateway: 172.28.0.1

volumes:
  erasure-log:
  postgres-data:
