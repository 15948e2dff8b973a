// An in-memory phone. Each fake enforces the constraint that its real counterpart has.
import { createFakePushGateway } from "../../../dev/fakePush";

const ANDROID_MAX_VALUE_BYTES = 2_000_000;
const SECURE_STORE_KEY_PATTERN = /^[\w.-]+$/;

function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => listeners.forEach((listener) => listener(value)),
  };
}

export function createFakeStorage(initialEntries = []) {
  const entries = new Map(initialEntries);
  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    removeItem: async (key) => entries.delete(key),
    async setItem(key, value) {
      if (Buffer.byteLength(value) > ANDROID_MAX_VALUE_BYTES) {
        throw new Error(`value of ${key} exceeds ${ANDROID_MAX_VALUE_BYTES} bytes`);
      }
      entries.set(key, value);
    },
  };
}

function createFakeSecureStorage() {
  const storage = createFakeStorage();
  return {
    ...storage,
    async setItem(key, value) {
      if (!SECURE_STORE_KEY_PATTERN.test(key)) throw new Error(`invalid SecureStore key ${key}`);
      await storage.setItem(key, value);
    },
  };
}

/** A test changes `state` to alter what the adapters report. */
export function createFakeDevice({ promptAnswer, ...initialState } = {}) {
  const state = {
    clockOffsetMs: 0,
    isConnected: true,
    launchUrl: null,
    language: "en",
    timeZone: "America/Los_Angeles",
    biometricAvailability: "available",
    authenticationOutcome: "success",
    ...initialState,
  };
  const linkEmitter = createEmitter();

  const adapters = {
    appState: createEmitter(),
    backgroundTask: { register: jest.fn() },
    biometrics: {
      getAvailability: async () => state.biometricAvailability,
      authenticate: jest.fn(async () => state.authenticationOutcome),
    },
    clock: { now: () => Date.now() + state.clockOffsetMs },
    links: {
      emit: linkEmitter.emit,
      subscribe(onUrl) {
        if (state.launchUrl) onUrl(state.launchUrl);
        return linkEmitter.subscribe(onUrl);
      },
      openUrl: jest.fn(async () => {}),
      openSettings: jest.fn(),
    },
    localization: {
      getSettings: () => ({
        language: state.language,
        country: "US",
        timeZone: state.timeZone,
        weekStartsOn: 0,
      }),
    },
    network: { ...createEmitter(), getIsConnected: async () => state.isConnected },
    pushGateway: createFakePushGateway({ promptAnswer }),
    screenPrivacy: { enable: jest.fn(), disable: jest.fn() },
    secureStorage: createFakeSecureStorage(),
    sharing: {
      shareText: jest.fn(),
      sharePdf: jest.fn(),
      shareCsv: jest.fn(),
      deleteSharedFiles: jest.fn(),
    },
    storage: createFakeStorage(),
  };
  return { state, ...adapters };
}
