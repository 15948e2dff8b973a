const { TestEnvironment } = require("jest-environment-node");

/** React Native's test environment, which also saves Node's fetch before jest-expo replaces it. */
module.exports = class NativeTestEnvironment extends TestEnvironment {
  customExportConditions = ["require", "react-native"];
  timers = [];

  async setup() {
    await super.setup();
    this.global.nodeFetchGlobals = { fetch, Headers, Request, Response };
    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args);
      this.timers.push(timer);
      return timer;
    };
  }

  // A deleted Firebase app can leave a timeout of up to a minute, which would keep Jest running.
  async teardown() {
    this.timers.forEach((timer) => clearTimeout(timer));
    await super.teardown();
  }
};
