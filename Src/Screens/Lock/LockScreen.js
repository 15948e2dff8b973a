import { StatusBar } from "expo-status-bar";
import { useEffect, useEffectEvent, useState } from "react";
import { BackHandler, StyleSheet, View } from "react-native";

import Button from "../../Components/Button";
import EmptyState from "../../Components/EmptyState";
import ErrorText from "../../Components/ErrorText";
import Icon from "../../Components/Icon";
import ScrollBody from "../../Components/ScrollBody";
import { useLocale } from "../../Hooks/useLocale";
import { useAuthentication } from "../../Hooks/useLock";
import { useQueuedActionCount, useSignOut } from "../../Hooks/useSession";
import { COLORS, RADIUS, SHADOWS } from "../../Theme";

function exitApp() {
  BackHandler.exitApp();
  return true;
}

export default function LockScreen() {
  const { t } = useLocale();
  const signOut = useSignOut();
  const queuedCount = useQueuedActionCount();
  const [hasNoPasscode, setHasNoPasscode] = useState(false);
  const authentication = useAuthentication((outcome) => setHasNoPasscode(outcome === "noPasscode"));
  const promptUser = useEffectEvent(() => authentication.run());

  useEffect(() => {
    promptUser();
    // Android's back button must not reach the concealed screens.
    const subscription = BackHandler.addEventListener("hardwareBackPress", exitApp);
    return () => subscription.remove();
  }, []);

  const shield = (
    <View style={styles.disc}>
      <Icon name="shield-lock" size={38} />
    </View>
  );

  return (
    <View aria-modal style={styles.screen}>
      <StatusBar style="dark" />
      <ScrollBody isCentered>
        <EmptyState
          picture={shield}
          title={t("lock.title")}
          message={t(hasNoPasscode ? "lock.noPasscode" : "lock.message")}
        >
          <ErrorText message={authentication.errorMessage} />
          <Button
            icon="fingerprint"
            label={t("lock.unlock")}
            onPress={() => authentication.run()}
          />
          {hasNoPasscode && (
            <Button variant="outline" label={t("settings.signOut")} onPress={signOut} />
          )}
          {hasNoPasscode && queuedCount > 0 && (
            <ErrorText message={t("signOut.unsynced", { count: queuedCount })} />
          )}
        </EmptyState>
      </ScrollBody>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { position: "absolute", inset: 0, backgroundColor: COLORS.tint },
  disc: {
    alignItems: "center",
    justifyContent: "center",
    alignSelf: "center",
    width: 80,
    height: 80,
    borderWidth: 3,
    borderColor: COLORS.navy,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.white,
    boxShadow: SHADOWS.raised,
  },
});
