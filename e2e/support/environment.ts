import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");

export const API_PORT = Number(process.env.E2E_PORT ?? 8200);
export const PREVIEW_PORT = API_PORT + 1;
export const SMTP_PORT = API_PORT + 2;

export const API_URL = `http://localhost:${API_PORT}`;
export const RUNNING_PREVIEW_URL = process.env.E2E_PREVIEW_URL;
export const PREVIEW_URL = RUNNING_PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`;

export const REDIS_URL = process.env.E2E_REDIS_URL ?? "redis://localhost:6379/15";

// Every run drops this database, so its name always differs from the one in DATABASE_URL.
const databaseUrl = new URL(process.env.DATABASE_URL ?? "postgres://localhost:5432/hourbeam");
databaseUrl.pathname += `_e2e_${API_PORT}`;
export const DATABASE_URL = databaseUrl.href;

/** Named after the port, so concurrent runs share no files. */
export const RUN_DIRECTORY = path.join(ROOT_DIRECTORY, "test-results", String(API_PORT));
export const MAIL_DIRECTORY = path.join(RUN_DIRECTORY, "mail");
export const DATABASE_DUMP_PATH = path.join(RUN_DIRECTORY, "demo.dump");
