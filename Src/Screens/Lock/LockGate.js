import { useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import ToastHost from "../../Components/ToastHost";
import { useIsContentConcealed, useIsLocked } from "../../Hooks/useLock";
import LockScreen from "./LockScreen";

/** Conceals the screens and their sheets without unmounting them, so typed text survives a lock. */
export default function LockGate({ children }) {
  const isLocked = useIsLocked();
  const isConcealed = useIsContentConcealed();

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <>
      <View
        aria-hidden={isConcealed}
        collapsable={false}
        style={[styles.content, isConcealed && styles.concealed]}
      >
        {children}
      </View>
      {!isConcealed && <ToastHost />}
      {isLocked && <LockScreen />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  concealed: { opacity: 0, pointerEvents: "none" },
});
