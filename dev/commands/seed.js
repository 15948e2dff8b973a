import { seedSampleData } from "../seed/index.js";
import { TEST_LOGINS } from "../seed/users.js";
import { PORTS } from "../settings.js";

const expoAddress = `${process.env.REACT_NATIVE_PACKAGER_HOSTNAME}:${PORTS.expo}`;
const loginLines = Object.entries(TEST_LOGINS).map(
  ([email, description]) => `  ${email.padEnd(24)}${description}`,
);

console.log("Creating sample data...");
await seedSampleData();
console.log(`
Browser preview       http://${expoAddress}
Expo Go or simulator  exp://${expoAddress}

Test logins (any other address signs up). Each emailed code is printed here.
${loginLines.join("\n")}

Ctrl-C stops everything.
`);
