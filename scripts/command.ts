/** Runs a command's `main`, and reports a failure in one line with exit status 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}

/** Fails unless the environment names the Firebase project, and either both emulators or neither. */
export function requireProject(): void {
  const {GCLOUD_PROJECT, FIRESTORE_EMULATOR_HOST, FIREBASE_AUTH_EMULATOR_HOST} = process.env;
  if (!GCLOUD_PROJECT) {
    throw new Error('GCLOUD_PROJECT must name the Firebase project (demo-cratewell for the emulators).');
  }
  if (Boolean(FIRESTORE_EMULATOR_HOST) !== Boolean(FIREBASE_AUTH_EMULATOR_HOST)) {
    throw new Error('FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST must be set together.');
  }
  if (FIRESTORE_EMULATOR_HOST) {
    // The emulators need no credentials, so the Google client must not probe for a metadata server.
    process.env.METADATA_SERVER_DETECTION = 'none';
  }
}
