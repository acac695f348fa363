export { default as auth } from "./auth.json";
export { default as common } from "./common.json";
export { default as errors } from "./errors.json";
export { default as face } from "./face.json";
export { default as more } from "./more.json";
export { default as startup } from "./startup.json";
export { default as sync } from "./sync.json";
