import { createMigrate, createTransform, persistReducer } from "redux-persist";

import {
  limitHomePools,
  limitMemberships,
  limitPoolDetails,
  takeWithinBudget,
} from "./cacheLimits";
import { chatSlice } from "./Slices/chatSlice";
import { deviceSlice } from "./Slices/deviceSlice";
import { homeSlice } from "./Slices/homeSlice";
import { poolDetailsSlice } from "./Slices/poolDetailsSlice";
import { queueSlice } from "./Slices/queueSlice";
import { sessionSlice } from "./Slices/sessionSlice";

// To change a persisted slice other than by adding an optional field, raise its `version` and add a
// function for that version to its `migrations`. test/fixtures holds a stored state of each version.
const PERSISTED_SLICES = [
  { slice: deviceSlice, version: 1 },
  { slice: sessionSlice, version: 1 },
  { slice: queueSlice, version: 1 },
  { slice: chatSlice, version: 1, blacklist: ["sendingIds", "visiblePoolId"] },
  {
    slice: homeSlice,
    version: 1,
    blacklist: ["showsOlderPools"],
    limits: {
      pools: limitHomePools,
      memberships: limitMemberships,
      incomingContributions: takeWithinBudget,
    },
  },
  { slice: poolDetailsSlice, version: 1, throttle: 500, limits: { byPoolId: limitPoolDetails } },
];

/** Gives each slice its own storage key, so that a failed cache write cannot lose the queue. */
export function createPersistedReducers(storage, onWriteError) {
  const entries = PERSISTED_SLICES.map(({ slice, migrations = {}, limits = {}, ...options }) => {
    const limitField = (value, field) => limits[field](value);
    const config = {
      ...options,
      key: slice.name,
      storage,
      migrate: createMigrate(migrations),
      transforms: [createTransform(limitField, null, { whitelist: Object.keys(limits) })],
      // With the default timeout, a slow read ends in the initial state overwriting the stored one.
      timeout: 0,
      writeFailHandler: onWriteError,
    };
    return [slice.name, persistReducer(config, slice.reducer)];
  });
  return Object.fromEntries(entries);
}
