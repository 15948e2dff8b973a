import variableNames from "./variableNames.json";

/** Reads the environment variables that app.config.js copied into the Expo config at build time. */
export function readConfig({ version, extra: { variables } }) {
  const missingNames = variableNames.filter((name) => !variables[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing build-time environment variables: ${missingNames.join(", ")}`);
  }

  return {
    version,
    inviteOrigin: variables.INVITE_ORIGIN.replace(/\/$/, ""),
    firebaseOptions: {
      projectId: variables.FIREBASE_PROJECT_ID,
      apiKey: variables.FIREBASE_API_KEY,
      appId: variables.FIREBASE_APP_ID,
    },
  };
}
