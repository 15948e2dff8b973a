import { SECOND_MS } from "@rondara/functions/domain/durations";
import { isInviteCode, normalizeInviteCode } from "@rondara/functions/domain/inviteCode";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import { setNetworkEnabled } from "../../Services/Firebase/clients";
import { selectForegroundCount, selectIsLockEnabled } from "../../Store/Selectors/sessionSelectors";
import { inviteLinkOpened } from "../../Store/Slices/deviceSlice";
import {
  appBackgrounded,
  appForegrounded,
  clockTicked,
  deviceSettingsRead,
  networkChanged,
} from "../../Store/Slices/runtimeSlice";
import { useDependencies } from "../useDependencies";

const CLOCK_INTERVAL_MS = 30 * SECOND_MS;

/** Connects the store to the device's clock, app state, network, links and app switcher. */
export function useDeviceSync() {
  const { appState, clock, firebase, links, localization, network, screenPrivacy } =
    useDependencies();
  const dispatch = useDispatch();
  const foregroundCount = useSelector(selectForegroundCount);
  const isDeviceOnline = useSelector((state) => state.runtime.isDeviceOnline);
  const isLockEnabled = useSelector(selectIsLockEnabled);

  useEffect(() => {
    const timer = setInterval(() => dispatch(clockTicked(clock.now())), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, dispatch]);

  // "inactive" is ignored: iOS reports it during Face ID.
  useEffect(
    () =>
      appState.subscribe((status) => {
        if (status === "background") dispatch(appBackgrounded(clock.now()));
        if (status === "active") {
          dispatch(deviceSettingsRead(localization.getSettings()));
          dispatch(appForegrounded(clock.now()));
        }
      }),
    [appState, clock, dispatch, localization],
  );

  useEffect(
    () => network.subscribe((isConnected) => dispatch(networkChanged(isConnected))),
    [dispatch, network],
  );

  // A suspended app receives no network events, so the state is read again on each return.
  useEffect(() => {
    network.getIsConnected().then((isConnected) => dispatch(networkChanged(isConnected)));
  }, [dispatch, network, foregroundCount]);

  useEffect(() => {
    if (isDeviceOnline) return undefined;
    setNetworkEnabled(firebase, false);
    return () => setNetworkEnabled(firebase, true);
  }, [firebase, isDeviceOnline]);

  useEffect(
    () =>
      links.subscribe((url) => {
        const code = normalizeInviteCode(url);
        if (isInviteCode(code)) dispatch(inviteLinkOpened(code));
      }),
    [dispatch, links],
  );

  useEffect(() => {
    if (!isLockEnabled) return undefined;
    screenPrivacy.enable();
    return () => screenPrivacy.disable();
  }, [isLockEnabled, screenPrivacy]);
}
