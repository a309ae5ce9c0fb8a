# Never run: no Docker engine was at hand. Settings come from .env; see docs/settings.md.
services:
  server:
    build: .
    init: true
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://dating:${POSTGRES_PASSWORD:?set it in .env}@database/dating
    # For a TLS proxy on this machine.
    ports: ['127.0.0.1:3000:3000']
    volumes: ['media:/data']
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
      test: [CMD, pg_isready, --username, dating]
      interval: 5s

volumes:
  database:
  media:
