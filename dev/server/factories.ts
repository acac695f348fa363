import { randomUUID } from "node:crypto";

import templates from "@/dev/face/templates.json";
import type { Company, CurrentUser, FaceTemplate, Project, TimeEntry } from "@/services/api/types";

const COMPANY_ID = randomUUID();

export const TEST_SITE = { siteLat: 32.7767, siteLng: -96.797, radiusM: 150 };

export function createCompany(overrides: Partial<Company> = {}): Company {
  const limits = { weeklyOTHours: 40, dailyOTHours: null };
  return {
    id: COMPANY_ID,
    name: "Test Build Co",
    timeZone: "America/Chicago",
    weekStartDay: 1,
    lateGraceMin: 5,
    calendarLockedAt: null,
    overtimeRules: [
      { ...limits, id: randomUUID(), effectiveFrom: "2020-01-06", dailyDoubleTimeHours: null, seventhDayRule: false },
    ],
    ...limits,
    ...overrides,
  };
}

export function createUser({
  firstName = "Ana",
  lastName = "Reyes",
  ...overrides
}: Partial<CurrentUser> = {}): CurrentUser {
  return {
    id: randomUUID(),
    companyId: COMPANY_ID,
    company: createCompany(),
    canCreateCompany: false,
    firstName,
    lastName,
    name: `${firstName} ${lastName}`.trim(),
    email: `${firstName.toLowerCase()}@example.com`,
    phone: "",
    role: "worker",
    trade: "Framer",
    employeeNumber: "",
    language: "en",
    faceStatus: "enrolled",
    active: true,
    ...overrides,
  };
}

export function createProject(overrides: Partial<Project> = {}): Project {
  return {
    id: randomUUID(),
    companyId: COMPANY_ID,
    name: "Oak Street Apartments",
    code: "OAK",
    ...TEST_SITE,
    status: "active",
    assignedUserIds: [],
    shiftStart: "07:00",
    timeZone: "America/Chicago",
    workdays: [1, 2, 3, 4, 5],
    noWorkDates: [],
    customerName: "",
    customerEmail: "",
    laborMarkupPercent: 0,
    materialMarkupPercent: 0,
    equipmentMarkupPercent: 0,
    ...overrides,
  };
}

/** By default, the template of the person whom the fake camera shows. */
export function createFaceTemplate(userId: string, templateVector = templates.collins): FaceTemplate {
  return { userId, templateVector, sampleCount: 3, modelVersion: 1, enrolledAt: "2026-01-05T13:00:00Z" };
}

/** The entry is closed if `fields` has an `outAt`. */
export function createTimeEntry(
  fields: Partial<TimeEntry> & Pick<TimeEntry, "userId" | "projectId" | "inAt">,
): TimeEntry {
  return {
    id: randomUUID(),
    userName: "Ana Reyes",
    projectName: "Oak Street Apartments",
    costCodeId: null,
    costCode: null,
    costCodeName: null,
    outAt: null,
    breaks: [],
    workedMinutes: 0,
    status: fields.outAt ? "closed" : "open",
    flags: [],
    needsReview: false,
    lateMinutes: 0,
    inLat: 32.77742,
    inLng: TEST_SITE.siteLng,
    inAccuracyM: 10,
    inDistanceM: 80,
    faceScoreIn: 0.93,
    deviceId: null,
    outLat: null,
    outLng: null,
    outAccuracyM: null,
    outDistanceM: null,
    faceScoreOut: null,
    editReason: null,
    editedBy: null,
    voidedAt: null,
    version: 1,
    ...fields,
  };
}
