import { readConfig } from "./readConfig";

const VARIABLES = {
  FIREBASE_PROJECT_ID: "project",
  FIREBASE_API_KEY: "key",
  FIREBASE_APP_ID: "app",
  INVITE_ORIGIN: "https://invite.example.com/",
};

it("maps the variables to the app's configuration", () => {
  expect(readConfig({ version: "1.0.0", extra: { variables: VARIABLES } })).toEqual({
    version: "1.0.0",
    inviteOrigin: "https://invite.example.com",
    firebaseOptions: { projectId: "project", apiKey: "key", appId: "app" },
  });
});

it.each(Object.keys(VARIABLES))("names a missing %s", (name) => {
  expect(() => readConfig({ extra: { variables: { ...VARIABLES, [name]: "" } } })).toThrow(name);
});
