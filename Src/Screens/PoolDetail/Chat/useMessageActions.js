import { useLocale } from "../../../Hooks/useLocale";
import { useUserId } from "../../../Hooks/useSession";
import { useCopyText } from "../../../Hooks/useToast";

/** The actions on a message, for both its long-press menu and a screen reader. */
export function useMessageActions(message, openSheet) {
  const { t } = useLocale();
  const copyText = useCopyText();
  const isOwn = useUserId() === message.senderId;
  if (message.isRemoved) return [];

  const copyAction = {
    name: "copy",
    icon: "content-copy",
    title: t("common.copy"),
    onPress: () => copyText(message.text),
  };
  if (isOwn) return [copyAction];
  return [
    copyAction,
    {
      name: "report",
      icon: "flag-outline",
      title: t("report.action"),
      onPress: () => openSheet("reportMessage", { message }),
    },
    {
      name: "block",
      icon: "account-cancel-outline",
      title: t("block.action"),
      isDestructive: true,
      onPress: () => openSheet("blockUser", { userId: message.senderId }),
    },
  ];
}
