name: hourbeam

x-application: &application
  build: ../server
  env_file: .env
  init: true
  restart: unless-stopped
  volumes:
    - media:/data/media
  depends_on:
    migrate:
      condition: service_completed_successfully
  logging: &logging # Unlike the default driver, this one rotates its files.
    driver: local

services:
  migrate:
    <<: *application
    command: python manage.py migrate --no-input
    environment:
      SECRET_KEY: ${SECRET_KEY:?Set SECRET_KEY in .env}
    restart: "no"
    depends_on: {}

  server:
    <<: *application
    environment:
      WEB_CONCURRENCY: ${WEB_CONCURRENCY:-2}
      # The port is not published, so only the proxy can send X-Forwarded-For and X-Forwarded-Proto.
      FORWARDED_ALLOW_IPS: "*"

  worker:
    <<: *application
    command: celery --app config worker --concurrency ${WORKER_CONCURRENCY:-2}
    stop_grace_period: 1m

  beat:
    <<: *application
    command: celery --app config beat --schedule /tmp/celerybeat-schedule

  proxy:
    image: caddy:2.11
    restart: unless-stopped
    environment:
      SITE_ADDRESS: ${ALLOWED_HOSTS:?Set ALLOWED_HOSTS in .env}
    ports:
      - "80:80"
      - "443:443"
      - "443:443/udp"
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    logging: *logging

volumes:
  media:
  certificates:
