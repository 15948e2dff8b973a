import { SECOND_MS } from "@rondara/functions/domain/durations";
import {
  normalizeSignInCode,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_RESEND_DELAY_MS,
} from "@rondara/functions/domain/signIn";
import { useEffect, useState } from "react";

import Button from "../../Components/Button";
import Caption from "../../Components/Caption";
import EmptyState from "../../Components/EmptyState";
import CodeInput from "../../Components/Fields/CodeInput";
import Header from "../../Components/Header";
import Screen from "../../Components/Screen";
import ScrollBody from "../../Components/ScrollBody";
import { useDependencies } from "../../Hooks/useDependencies";
import { useLocale } from "../../Hooks/useLocale";
import { useRequestCode, useVerifyCode } from "../../Hooks/useSignIn";
import { useToast } from "../../Hooks/useToast";
import { getRefusal } from "../../Utils/errors";

/** Counts against the clock, because timers pause while the user is in their mail app. */
function useResendCountdown() {
  const { clock } = useDependencies();
  const [sentAt, setSentAt] = useState(() => clock.now());
  const [now, setNow] = useState(sentAt);

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return {
    remainingSeconds: Math.ceil((SIGN_IN_RESEND_DELAY_MS - Math.max(0, now - sentAt)) / SECOND_MS),
    restartCountdown: () => setSentAt(clock.now()),
  };
}

function ResendButton({ email }) {
  const { t } = useLocale();
  const { showSuccess, showError } = useToast();
  const { remainingSeconds, restartCountdown } = useResendCountdown();
  const codeRequest = useRequestCode({
    onError: showError,
    onSuccess() {
      restartCountdown();
      showSuccess(t("signInCode.resent"));
    },
  });

  if (remainingSeconds > 0)
    return <Caption isCentered>{t("signInCode.resendIn", { count: remainingSeconds })}</Caption>;
  return (
    <Button
      requiresNetwork
      variant="link"
      icon="refresh"
      label={t("signInCode.resend")}
      isLoading={codeRequest.isPending}
      onPress={() => codeRequest.run(email)}
    />
  );
}

export default function SignInCodeScreen({ route }) {
  const { email } = route.params;
  const { t } = useLocale();
  const [code, setCode] = useState("");
  // A refused code is cleared for retyping. After a transport error it stays for the retry.
  const verification = useVerifyCode(email, {
    onError: (error) => getRefusal(error) && setCode(""),
  });

  function changeCode(text) {
    const nextCode = normalizeSignInCode(text).slice(0, SIGN_IN_CODE_LENGTH);
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) verification.run(nextCode);
  }

  const isComplete = code.length === SIGN_IN_CODE_LENGTH;
  const isRetyping = code !== "" && code !== verification.input;
  const footer = (
    <Button
      requiresNetwork
      label={t(verification.error && isComplete ? "common.tryAgain" : "common.continue")}
      isDisabled={!isComplete}
      isLoading={verification.isPending}
      onPress={() => verification.run(code)}
    />
  );

  return (
    <Screen header={<Header title={t("signInCode.header")} />}>
      <ScrollBody footer={footer}>
        <EmptyState
          icon="email-fast-outline"
          title={t("signInCode.title")}
          message={t("signInCode.message", { email })}
        >
          <CodeInput
            label={t("signInCode.label")}
            length={SIGN_IN_CODE_LENGTH}
            value={code}
            errorMessage={isRetyping ? null : verification.errorMessage}
            inputMode="numeric"
            autoComplete="one-time-code"
            onChange={changeCode}
          />
          <ResendButton email={email} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
