import path from "node:path";

import type { PlaywrightTestConfig } from "@playwright/test";

import {
  API_PORT,
  API_URL,
  DATABASE_DUMP_PATH,
  DATABASE_URL,
  MAIL_DIRECTORY,
  PREVIEW_PORT,
  REDIS_URL,
  ROOT_DIRECTORY,
  RUN_DIRECTORY,
  RUNNING_PREVIEW_URL,
  SMTP_PORT,
} from "./environment";

type WebServer = Extract<PlaywrightTestConfig["webServer"], { command: string }>;

const START_TIMEOUT_MS = 600_000;

const SERVER_ENVIRONMENT = {
  DATABASE_URL,
  REDIS_URL,
  EMAIL_URL: `smtp://127.0.0.1:${SMTP_PORT}`,
  MEDIA_ROOT: path.join(RUN_DIRECTORY, "media"),
  PUBLIC_URL: API_URL,
  // With DEBUG, Django shows a traceback in place of the error page.
  DEBUG: "false",
  // Every test signs in from one address, and a fast machine exceeds the default number of requests per minute.
  ANONYMOUS_RATE_LIMIT: "10000",
};

const PREVIEW_SERVER: WebServer = {
  name: "preview",
  command: [
    `npx expo export --platform web --no-minify --output-dir dist/${PREVIEW_PORT} dev`,
    `npx sirv dev/dist/${PREVIEW_PORT} --dev --etag --single --quiet --port ${PREVIEW_PORT}`,
  ].join(" && "),
  port: PREVIEW_PORT,
};

/** Playwright starts these in order, after it has emptied RUN_DIRECTORY. */
export function defineServers({ hasDemoCompany }: { hasDemoCompany: boolean }): WebServer[] {
  const prepareCommand = hasDemoCompany
    ? `npm run -s dev:prepare -- --reset --seed && pg_dump --format custom --file "${DATABASE_DUMP_PATH}" "$DATABASE_URL"`
    : "npm run -s dev:prepare -- --reset";
  // Periodic tasks would change the demo company from one screenshot to the next.
  const beatOptions = hasDemoCompany ? "" : `--beat --schedule "${RUN_DIRECTORY}/celerybeat-schedule"`;

  const servers: WebServer[] = [
    ...(RUNNING_PREVIEW_URL === undefined ? [PREVIEW_SERVER] : []),
    {
      name: "mail",
      command: [
        `mkdir -p "${RUN_DIRECTORY}"`,
        `npm run -s server -- aiosmtpd --nosetuid --listen 127.0.0.1:${SMTP_PORT} --class aiosmtpd.handlers.Mailbox "${MAIL_DIRECTORY}"`,
      ].join(" && "),
      port: SMTP_PORT,
    },
    {
      name: "api",
      command: [
        prepareCommand,
        `npm run -s server -- uvicorn config.asgi:application --lifespan off --log-level warning --timeout-keep-alive 600 --port ${API_PORT}`,
      ].join(" && "),
      url: `${API_URL}/health`,
      stdout: "pipe",
    },
    {
      name: "jobs",
      command: `npm run -s server -- celery --app config worker --concurrency 1 --purge ${beatOptions}`,
      // The banner is printed after the purge of an earlier run's messages.
      wait: { stdout: /\[queues\]/ },
      stdout: "pipe",
    },
  ];
  return servers.map((server) => ({
    ...server,
    cwd: ROOT_DIRECTORY,
    env: SERVER_ENVIRONMENT,
    timeout: START_TIMEOUT_MS,
  }));
}
