import { execFileSync } from "node:child_process";

import { DATABASE_URL } from "./environment";

/** Runs `statement` in this run's database, for a state that the API cannot create. */
export function executeSql(statement: string): void {
  execFileSync("psql", ["--set", "ON_ERROR_STOP=1", "--command", statement, DATABASE_URL]);
}
