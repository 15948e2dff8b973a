import { getReactNativePersistence } from "firebase/auth";

const INSTALLATION_MARKER_KEY = "hasStoredSession";

/** SecureStore keys must match /^[\w.-]+$/, and Firebase's contain colons and brackets. */
function encodeKey(key) {
  return key.replace(/[^\w.-]/g, "_");
}

function createSessionStorage({ secureStorage, storage }) {
  return {
    async getItem(key) {
      // iOS keeps keychain values across a reinstall, but not the app's own storage.
      if (!(await storage.getItem(`${INSTALLATION_MARKER_KEY}:${key}`))) {
        await secureStorage.removeItem(encodeKey(key));
      }
      return secureStorage.getItem(encodeKey(key));
    },
    async setItem(key, value) {
      await storage.setItem(`${INSTALLATION_MARKER_KEY}:${key}`, "true");
      await secureStorage.setItem(encodeKey(key), value);
    },
    removeItem: (key) => secureStorage.removeItem(encodeKey(key)),
  };
}

export function createSessionPersistence(adapters) {
  return getReactNativePersistence(createSessionStorage(adapters));
}
