import { buildInviteLink, formatInviteCode } from "@rondara/functions/domain/inviteCode";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import AppText from "../../../Components/AppText";
import Button from "../../../Components/Button";
import Caption from "../../../Components/Caption";
import EmptyState from "../../../Components/EmptyState";
import IconButton from "../../../Components/IconButton";
import Sheet from "../../../Components/Sheets/Sheet";
import { useDependencies } from "../../../Hooks/useDependencies";
import { useLocale } from "../../../Hooks/useLocale";
import { useIsCaptain } from "../../../Hooks/usePool";
import { useCallable } from "../../../Hooks/useTask";
import { useCopyText, useToast } from "../../../Hooks/useToast";
import { COLORS, RADIUS, SPACING } from "../../../Theme";
import { FONT_FAMILIES } from "../../../Theme/fonts";

const QR_CODE_SIZE = 150;

function OpenInvite({ pool }) {
  const { config, sharing } = useDependencies();
  const { t } = useLocale();
  const copyText = useCopyText();
  const link = buildInviteLink(config.inviteOrigin, pool.inviteCode);
  const code = formatInviteCode(pool.inviteCode);
  // The link stays out of the translation, whose direction marks would become part of the address.
  const shareInvite = () =>
    sharing.shareText(`${t("invite.shareMessage", { pool: pool.name, code })}\n${link}`);

  return (
    <>
      <View accessible role="img" aria-label={t("invite.qrCode")} style={styles.qrCode}>
        <QRCode value={link} size={QR_CODE_SIZE} color={COLORS.navyDark} />
      </View>
      <View style={styles.codeBox}>
        <AppText
          isCentered
          isCompact
          testID="invite-code"
          variant="code"
          color={COLORS.navy}
          style={styles.code}
        >
          {code}
        </AppText>
        <IconButton
          icon="content-copy"
          variant="plain"
          label={t("invite.copyCode")}
          onPress={() => copyText(pool.inviteCode)}
        />
      </View>
      <Caption isCentered selectable style={styles.link}>
        {link}
      </Caption>
      <Button icon="share-variant" label={t("invite.share")} onPress={shareInvite} />
    </>
  );
}

function CaptainControls({ pool: { id: poolId, inviteActive, inviteCode } }) {
  const { t } = useLocale();
  const { showError, showSuccess } = useToast();
  const activation = useCallable("setInviteActive", { onError: showError });
  const regeneration = useCallable("regenerateCode", {
    onError: showError,
    onSuccess: () => showSuccess(t("invite.regenerated")),
  });
  const toggleProps = {
    requiresNetwork: true,
    isLoading: activation.isPending,
    onPress: () => activation.run({ poolId, inviteActive: !inviteActive }),
  };

  if (!inviteActive)
    return <Button {...toggleProps} icon="lock-open-variant-outline" label={t("invite.reopen")} />;
  return (
    <View style={styles.controls}>
      <Button
        requiresNetwork
        variant="link"
        icon="refresh"
        label={t("invite.regenerate")}
        isLoading={regeneration.isPending}
        onPress={() => regeneration.run({ poolId, previousCode: inviteCode })}
      />
      <Button {...toggleProps} variant="link" icon="lock-outline" label={t("invite.close")} />
    </View>
  );
}

export default function InviteSheet({ pool, onClose }) {
  const { t } = useLocale();
  const isCaptain = useIsCaptain(pool);
  return (
    <Sheet
      title={t("invite.title", { pool: pool.name })}
      subtitle={t(isCaptain ? "invite.captainHint" : "invite.memberHint")}
      onClose={onClose}
    >
      {pool.inviteActive ? (
        <OpenInvite pool={pool} />
      ) : (
        <EmptyState
          icon="lock-outline"
          title={t("invite.closedTitle")}
          message={t("invite.closedMessage")}
        />
      )}
      {isCaptain && <CaptainControls pool={pool} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  qrCode: { alignSelf: "center", marginVertical: SPACING.xs },
  codeBox: {
    flexDirection: "row",
    alignItems: "center",
    padding: SPACING.sm,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: COLORS.goldEdge,
    borderRadius: RADIUS.button,
    backgroundColor: COLORS.cream,
  },
  code: { flex: 1, fontFamily: FONT_FAMILIES.ltr.bold, letterSpacing: 3, writingDirection: "ltr" },
  link: { fontFamily: FONT_FAMILIES.ltr.regular, writingDirection: "ltr" },
  controls: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-evenly",
    columnGap: SPACING.lg,
  },
});
