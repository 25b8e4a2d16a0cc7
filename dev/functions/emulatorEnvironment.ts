import { HOST, PORTS, PROJECT_ID } from "../environment";

// The Admin SDK reads these variables. With them it contacts the emulators and nothing else.
process.env.METADATA_SERVER_DETECTION = "none";
process.env.GCLOUD_PROJECT = PROJECT_ID;
process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:${PORTS.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${HOST}:${PORTS.auth}`;
