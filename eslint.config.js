const { readdirSync } = require("node:fs");
const path = require("node:path");

const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const TEST_FILES = ["**/__tests__/**", "e2e/**", "playwright*.config.ts", "jest.*"];

/** Highest first. A directory imports only from later layers, never from its own layer's siblings. */
const LAYERS = [
  ["app"],
  ["components/pages"],
  ["components/layout", "components/native"],
  ["components/common", "services"],
  ["utils"],
  ["constants"],
];

const SOURCE_DIRECTORIES = LAYERS.flat();

const featureDirectories = readdirSync(path.join(__dirname, "components/pages")).map(
  (name) => `components/pages/${name}`,
);

const layerZones = LAYERS.flatMap((layer, index) =>
  layer.map((target) => ({
    target,
    from: ["index.ts", ...LAYERS.slice(0, index + 1).flat()].filter((directory) => directory !== target),
    message: "A directory imports only from lower layers; see docs/architecture.md.",
  })),
);

const featureZones = featureDirectories.map((from) => ({
  target: ["app", ...featureDirectories.filter((directory) => directory !== from)],
  from,
  except: ["index.ts"],
  message: "Import a feature through its index.ts.",
}));

const devZone = { target: ["index.ts", ...SOURCE_DIRECTORIES], from: "dev", message: "Only tests import from dev/." };

module.exports = defineConfig([
  globalIgnores([
    "**/.expo/",
    "**/dist/",
    "android/",
    "dev/public/",
    "ios/",
    "server/.venv/",
    "server/staticfiles/",
    "services/api/schema.ts",
    "test-results/",
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    settings: { "import/internal-regex": "^@/" },
    rules: {
      "no-empty": "error",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      // These rules parse every imported package to find errors that tsc already reports.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["server/**/static/**/*.js"],
    languageOptions: { globals: { htmx: "readonly" } },
  },
  {
    // Playwright requires a destructured first parameter, even for a fixture with no dependencies.
    files: ["e2e/**"],
    rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-explicit-any": "error", "@typescript-eslint/ban-ts-comment": "error" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: [...TEST_FILES, "dev/**"],
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        { basePath: __dirname, zones: [...layerZones, ...featureZones, devZone] },
      ],
      "no-restricted-globals": ["error", { name: "__DEV__", message: "Development-only code belongs in dev/." }],
      "no-restricted-syntax": [
        "error",
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: "Browser-only code belongs in dev/.",
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: [...TEST_FILES, "index.ts", "dev/index.ts", "**/native/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [{ regex: "^(@|\\.\\.?)/(.+/)?native(/|$)", message: "Only an entry point imports from native/." }],
        },
      ],
    },
  },
]);
