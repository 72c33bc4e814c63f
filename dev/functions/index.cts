import { createFunctions } from "@lamplight/server/functions";
import { createFirebaseServices } from "@lamplight/server/services";

// `npm run dev` passes every setting in the environment, so Secret Manager is never asked.
export = createFunctions({
  secrets: [],
  createServices: () => createFirebaseServices(process.env),
});
