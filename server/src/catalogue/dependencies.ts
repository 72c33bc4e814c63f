import type { Services } from "../services";

export type CatalogueDependencies = Pick<
  Services,
  "firestore" | "library" | "clock" | "settings" | "logger"
>;
