const { TestEnvironment } = require("jest-environment-node");

/** React Native's test environment, which also saves Node's fetch before jest-expo replaces it. */
module.exports = class NativeTestEnvironment extends TestEnvironment {
  customExportConditions = ["require", "react-native"];
  timers = [];
  isTornDown = false;

  async setup() {
    await super.setup();
    this.global.nodeFetchGlobals = { fetch, Headers, Request, Response };
    // A closed app's timers would keep Jest running: Firebase retries a request for up to a minute,
    // and redux-persist stops its write interval up to a second after the last change.
    this.global.setTimeout = (...args) => this.trackTimer(setTimeout(...args));
    this.global.setInterval = (...args) => this.trackTimer(setInterval(...args));
  }

  trackTimer(timer) {
    this.timers.push(timer);
    if (this.isTornDown) clearTimeout(timer);
    return timer;
  }

  async teardown() {
    this.isTornDown = true;
    // clearTimeout also clears an interval.
    this.timers.forEach((timer) => clearTimeout(timer));
    await super.teardown();
  }
};
