const { TestEnvironment } = require("jest-environment-node");

/** React Native's test environment, which also saves Node's fetch before jest-expo replaces it. */
module.exports = class NativeTestEnvironment extends TestEnvironment {
  customExportConditions = ["require", "react-native"];
  timers = [];
  isTornDown = false;

  async setup() {
    await super.setup();
    this.global.nodeFetchGlobals = { fetch, Headers, Request, Response };
    // A deleted Firebase app can still retry a request, which would keep Jest running for a minute.
    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args);
      this.timers.push(timer);
      if (this.isTornDown) clearTimeout(timer);
      return timer;
    };
  }

  async teardown() {
    this.isTornDown = true;
    this.timers.forEach((timer) => clearTimeout(timer));
    await super.teardown();
  }
};
