import "./admin-environment";
import { FUNCTIONS_REGION, isStaffRole, type AccountRole } from "@lamplight/contracts";
import { parseSettings, type Environment } from "@lamplight/server/config/settings";
import type { Logger } from "@lamplight/server/logger";
import { jobs } from "@lamplight/server/routes/index";
import { createServices } from "@lamplight/server/services";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { LOOPBACK_HOST } from "../../dev/network/listen";
import { DEV_PROJECT_ID } from "../../dev/project";
import { startScholarlyStandIn } from "../../dev/scholarly";
import { DEV_SETTINGS } from "../../dev/settings";
import { startSmsOutbox } from "../../dev/sms";
import { createCallableClient, exchangeCustomToken, type ClientOptions } from "./callable-client";
import { createTestClock } from "./clock";
import { createFirestoreProject } from "./firestore-project";
import { startTestLibrary } from "./fixtures";
import { startFunctionServer, startTriggers } from "./function-server";

// The Auth emulator issues every ID token for its default project.
const auth = getAuth(initializeApp({ projectId: DEV_PROJECT_ID }));

interface BackendOptions {
  /** Overrides of the server's settings. */
  environment?: Environment;
  /** Instances share no memory. Calls go to each in turn. */
  instanceCount?: number;
  requireStandIn?: boolean;
}

interface Credentials {
  role: string;
  cardNumber: string;
  username: string;
  pin: string;
}

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;
export type TestUser = Awaited<ReturnType<TestBackend["createUser"]>>;

export function toSignInRequest({ role, cardNumber, username, pin }: Credentials) {
  const accountRole = role as AccountRole;
  return { role: accountRole, identifier: isStaffRole(accountRole) ? username : cardNumber, pin };
}

function createRecordingLogger(logs: string[]): Logger {
  const record = (message: string, fields: object) =>
    logs.push(JSON.stringify({ message, ...fields }));
  return {
    info: record,
    warn: record,
    error(message, fields) {
      record(message, fields);
      console.error(message, fields);
    },
  };
}

/** The whole server on the emulators, with its own database, library system and clock. */
export async function startTestBackend({
  environment,
  instanceCount = 1,
  requireStandIn,
}: BackendOptions = {}) {
  const clock = createTestClock();
  const logs: string[] = [];
  const logger = createRecordingLogger(logs);
  const project = await createFirestoreProject();
  const library = await startTestLibrary({ clock, requireStandIn });
  const sms = await startSmsOutbox();
  const scholarly = await startScholarlyStandIn();
  const { projectId, firestore } = project;
  const serverEnvironment = {
    ...DEV_SETTINGS,
    ...library.environment,
    ...sms.environment,
    ...scholarly.environment,
    ...environment,
  };
  const settings = parseSettings(serverEnvironment);

  const createInstances = () =>
    Array.from({ length: instanceCount }, () =>
      createServices({ settings, firestore, auth, clock, logger })
    );
  let instances = createInstances();
  const servers = await Promise.all(
    instances.map((_, index) => startFunctionServer(() => instances[index]))
  );
  const getServices = () => instances[0];
  const stopTriggers = startTriggers(getServices);

  let callCount = 0;
  function getNextBaseUrl(): string {
    const { port } = servers[callCount++ % servers.length];
    return `http://${LOOPBACK_HOST}:${port}/${projectId}/${FUNCTIONS_REGION}`;
  }
  const createClient = (options?: ClientOptions) => createCallableClient(getNextBaseUrl, options);
  const anonymous = createClient();

  async function signInWithToken(customToken: string) {
    const idToken = await exchangeCustomToken(customToken);
    return { ...createClient({ idToken }), idToken };
  }

  async function signIn(credentials: Credentials) {
    const { token } = await anonymous.call("signIn", toSignInRequest(credentials));
    return signInWithToken(token);
  }

  return {
    projectId,
    functionsPort: servers[0].port,
    environment: serverEnvironment,
    firestore,
    clock,
    logs,
    sms,
    scholarly,
    fixtures: library.fixtures,
    standIn: library.standIn,
    anonymous,
    getServices,
    createClient,
    signIn,
    signInWithToken,

    /** Creates a record in the library system and signs in as it. */
    async createUser(options: Parameters<typeof library.fixtures.createMember>[0]) {
      const member = await library.fixtures.createMember(options);
      return { ...member, ...(await signIn(member)) };
    },

    async runJob(name: string) {
      const job = jobs.find((candidate) => candidate.name === name);
      if (!job) throw new Error(`No scheduled job is named "${name}".`);
      await job.run(getServices());
    },

    /** Discards everything that the instances hold in memory. */
    restartInstances() {
      instances = createInstances();
    },

    async close() {
      stopTriggers();
      await Promise.all([...servers, library, sms, scholarly].map((resource) => resource.close()));
      await project.close();
    },
  };
}
