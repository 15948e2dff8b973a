// Gives the Firebase SDK a real fetch and XMLHttpRequest, so that it reaches the emulators.
import { Agent } from "node:http";
import { createConnection } from "node:net";

import NodeXmlHttpRequest from "xhr2";

// With keep-alive, a request can stall on a socket that the emulator has closed.
const httpAgent = new Agent({ keepAlive: false });
// A long poll that starts after the last test must not keep Jest running.
httpAgent.createConnection = (options) => createConnection(options).unref();
NodeXmlHttpRequest.nodejsSet({ httpAgent });

class XmlHttpRequest extends NodeXmlHttpRequest {
  // xhr2 warns about the empty string that Firestore passes as the body of a GET.
  send(body) {
    super.send(body || null);
  }
}

Object.assign(globalThis, globalThis.nodeFetchGlobals, { XMLHttpRequest: XmlHttpRequest });

/** Passes each fetch whose URL matches to `handleRequest(sendRequest)`, until the test ends. */
export function interceptFetch(urlPattern, handleRequest) {
  const { fetch } = globalThis.nodeFetchGlobals;
  globalThis.fetch = (url, options) =>
    urlPattern.test(url) ? handleRequest(() => fetch(url, options)) : fetch(url, options);
}

export function restoreFetch() {
  globalThis.fetch = globalThis.nodeFetchGlobals.fetch;
}

const stalledRequestRejecters = [];

/** A request that gets no answer until the test ends. */
export function stallRequest() {
  return new Promise((_, reject) => stalledRequestRejecters.push(reject));
}

afterEach(() => {
  restoreFetch();
  stalledRequestRejecters.splice(0).forEach((reject) => reject(new Error("test ended")));
});
afterAll(() => httpAgent.destroy());
