import { createAppStore } from "../../../Src/Store/createAppStore";
import { applyAuthState } from "../../../Src/Store/thunks";

/** Creates the app's store on `device`, waits for its stored state, and signs `userId` in. */
export async function openStore(device, userId) {
  const { store, persistor } = createAppStore(device);
  await new Promise((resolve) => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
  });
  store.dispatch(applyAuthState(userId));
  await persistor.flush();
  return { store, persistor };
}
