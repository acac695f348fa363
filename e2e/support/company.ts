import { randomUUID } from "node:crypto";

import faceTemplates from "@/dev/face/templates.json";
import type { Project, RequestBody, TimeEntry } from "@/services/api/types";

import { type ApiClient, createApiClient, getData, requestToken } from "./api";
import { SITE } from "./site";

export const COMPANY_TIME_ZONE = "America/Denver";
/** Causes neither a late alert nor a `late_clock_in` flag, at whatever time a test runs. */
const DEFAULT_SCHEDULE = { workdays: [], shiftStart: "23:59" };

export interface TestUser {
  id: string;
  name: string;
  email: string;
  token: string;
  /** Sends requests as this user. */
  api: ApiClient;
}

/** A person whom the fake camera can show. */
type FacePerson = keyof typeof faceTemplates;

type UserOptions = Partial<Omit<RequestBody<"/users", "post">, "email">> & { face?: FacePerson };
type EntryOptions = Omit<RequestBody<"/time-entries", "post">, "editReason">;

export function createUniqueEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

async function loadUser(email: string, token: string): Promise<TestUser> {
  const api = createApiClient(token);
  const { id, name } = await getData(api.GET("/me"));
  return { id, name, email, token, api };
}

/** Creates one test's records through the API, as the company's admin. */
export class TestCompany {
  private constructor(readonly admin: TestUser) {}

  static async create(fields: Partial<RequestBody<"/companies", "post">> = {}): Promise<TestCompany> {
    const email = createUniqueEmail();
    const token = await requestToken(email);
    const body = { name: "Test Build Co", timeZone: COMPANY_TIME_ZONE, firstName: "Jo", lastName: "Marsh", ...fields };
    await getData(createApiClient(token).POST("/companies", { body }));
    return new TestCompany(await loadUser(email, token));
  }

  /** Defaults to the worker Ana Reyes, with no enrolled face. */
  async createUser({ face, ...fields }: UserOptions = {}): Promise<TestUser> {
    const email = createUniqueEmail();
    const { id } = await getData(
      this.admin.api.POST("/users", {
        body: { firstName: "Ana", lastName: "Reyes", role: "worker", email, ...fields },
      }),
    );
    const { code } = await getData(this.admin.api.POST("/users/{id}/sign-in-code", { params: { path: { id } } }));
    const { token } = await getData(createApiClient().POST("/auth/verify", { body: { code } }));
    const user = await loadUser(email, token);
    if (face !== undefined) {
      await this.enrollFace(user, face);
    }
    return user;
  }

  createProjectManager(): Promise<TestUser> {
    return this.createUser({ role: "pm", firstName: "Priya", lastName: "Nair" });
  }

  async enrollFace(user: TestUser, face: FacePerson): Promise<void> {
    await getData(
      this.admin.api.PUT("/users/{id}/face-profile", {
        params: { path: { id: user.id } },
        body: { templateVector: faceTemplates[face], sampleCount: 3, modelVersion: 1, consentVersion: 1 },
      }),
    );
  }

  /** Defaults to Oak Street at SITE with a 150 m radius. */
  createProject(fields: Partial<RequestBody<"/projects", "post">> = {}): Promise<Project> {
    const code = randomUUID().slice(0, 6).toUpperCase();
    const body = { name: "Oak Street", code, siteLat: SITE.lat, siteLng: SITE.lng, ...DEFAULT_SCHEDULE, ...fields };
    return getData(this.admin.api.POST("/projects", { body }));
  }

  createEntry(fields: EntryOptions): Promise<TimeEntry> {
    return getData(this.admin.api.POST("/time-entries", { body: { ...fields, editReason: "Paper timesheet" } }));
  }
}
