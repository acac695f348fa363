export { expect } from "@playwright/test";

export { createApiClient, getData, requestToken } from "./api";
export { COMPANY_TIME_ZONE, createUniqueEmail, TestCompany, type TestUser } from "./company";
export { API_URL } from "./environment";
export { test } from "./fixtures";
export { readMail, readSignInCode } from "./mail";
export { expectAccessiblePage, pickPerson } from "./office";
export type { App } from "./preview";
export { createFixNearSite, SITE } from "./site";
