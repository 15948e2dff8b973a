const { TestEnvironment } = require("jest-environment-node");

/** React Native's test environment, which also saves Node's fetch before jest-expo replaces it. */
module.exports = class NativeTestEnvironment extends TestEnvironment {
  customExportConditions = ["require", "react-native"];

  async setup() {
    await super.setup();
    this.global.nodeFetchGlobals = { fetch, Headers, Request, Response };
  }
};
