const { existsSync } = require("node:fs");
const path = require("node:path");

const FIREBASE_FILES = { ios: "./GoogleService-Info.plist", android: "./google-services.json" };

// With only one file present, prebuild for the other platform fails and names the missing file.
const isFirebaseConfigured = Object.values(FIREBASE_FILES).some((file) => existsSync(path.join(__dirname, "..", file)));

module.exports = { FIREBASE_FILES, isFirebaseConfigured };
