import { DEV_PROJECT_ID } from "../../dev/project";

// Without this, firebase-admin probes the network for Google's metadata server.
process.env.METADATA_SERVER_DETECTION = "none";
process.env.GCLOUD_PROJECT = DEV_PROJECT_ID;

// firebase-functions writes a debug line for every request. It captures the console at import.
console.debug = () => undefined;
