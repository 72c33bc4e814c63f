import { defineSecret } from "firebase-functions/params";
import { SECRET_NAMES } from "./config/settings";
import { createFunctions } from "./functions";
import { createFirebaseServices } from "./services";

export = createFunctions({
  secrets: SECRET_NAMES.map((name) => defineSecret(name)),
  createServices: () => createFirebaseServices(process.env),
});
