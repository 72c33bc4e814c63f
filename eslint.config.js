import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const DEV_IMPORTS = {
  regex: "^@lamplight/dev|^(\\.\\./)+(dev|test|bench)(/|$)",
  message: "Shipped code must not import from dev/, test/ or bench/.",
};
const CLIENT_IMPORTS = {
  regex: "^@lamplight/client|^@/|^(\\.\\./)+client/",
  message: "Code that both sides need belongs in contracts/.",
};
const SERVER_IMPORTS = {
  regex: "^@lamplight/server|^firebase-(admin|functions)|^(\\.\\./)+server/",
  message: "Code that both sides need belongs in contracts/.",
};
const KOHA_IMPORTS = {
  regex: "/koha(/|$)",
  message: "Use the LibrarySystem interface. Only connectors/koha/ knows Koha.",
};
const SERVICE_IMPORTS = {
  regex: "/services/|^firebase/",
  allowTypeImports: true,
  message: "Screens and components reach a service through a hook.",
};
const TIME_ZONE_IMPORTS = {
  regex: "^@date-fns/tz|^@lamplight/contracts",
  importNamePattern: "^(toLibraryDate$|TZDate|tz)",
  message: "Hermes cannot reliably resolve an IANA time zone. Use useFormatters() or useToday().",
};
const SWR_SUBPATH_IMPORTS = {
  regex: "^swr/",
  message: "On a phone, Metro resolves this to a second copy of swr that ignores SWRConfig.",
};
const CLIENT_RESTRICTIONS = [SERVER_IMPORTS, TIME_ZONE_IMPORTS, SWR_SUBPATH_IMPORTS];
const DOMAIN_IMPORTS = {
  regex: "^@lamplight/contracts",
  message: "components/ui/ knows nothing of libraries.",
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ["**/*.test.*"],
    rules: { "no-restricted-imports": ["error", { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "**/.firebase/", "test-results/"]),
  { files: ["client/**", "dev/app/**", "test/screens/**"], extends: [expoConfig] },
  {
    files: ["**/*.{ts,cts,tsx}"],
    extends: [typescript.configs.strict],
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      // The type checker covers these, and they parse every dependency again.
      "import/default": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    // Cloud Functions throttles the CPU after the reply, so no promise may be left running.
    files: ["server/src/**/*.ts"],
    ignores: ["**/*.test.ts"],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: { "@typescript-eslint/no-floating-promises": "error", "no-console": "error" },
  },
  {
    files: ["{client,server,contracts}/**/*.{ts,tsx}"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Identifier[name=/^(__DEV__|NODE_ENV)$|EMULATOR|^connect.+Emulator$/]",
          message: "Shipped code must not detect development. Pass a dependency in from dev/.",
        },
      ],
    },
  },
  restrictImports(["contracts/**"], [CLIENT_IMPORTS, SERVER_IMPORTS]),
  restrictImports(["server/**"], [CLIENT_IMPORTS]),
  restrictImports(
    ["server/src/{routes,middleware,controllers,models,catalogue}/**"],
    [CLIENT_IMPORTS, KOHA_IMPORTS]
  ),
  restrictImports(["client/**"], CLIENT_RESTRICTIONS),
  restrictImports(
    ["client/app/*/**", "client/src/components/**"],
    [...CLIENT_RESTRICTIONS, SERVICE_IMPORTS]
  ),
  restrictImports(
    ["client/src/components/ui/**"],
    [...CLIENT_RESTRICTIONS, SERVICE_IMPORTS, DOMAIN_IMPORTS]
  )
);
