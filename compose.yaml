# Never run: no Docker engine was at hand. Settings come from .env; see docs/settings.md.
services:
  server:
    build: .
    init: true
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://dating@database/dating
      # Apart from the URL, where a password with / or # would need escaping.
      PGPASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    # For a TLS proxy on this machine. It arrives from Docker's gateway: put that in TRUSTED_PROXIES.
    ports: ['127.0.0.1:3000:3000']
    # Key files go in ./secrets, and settings name them as /secrets/<file>.
    volumes: ['media:/data', './secrets:/secrets:ro']
    stop_grace_period: 30s
    depends_on:
      database: {condition: service_healthy}

  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: dating
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      # Over TCP, because the first start runs a temporary server on the socket alone.
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, dating]
      interval: 5s

volumes:
  database:
  media:
