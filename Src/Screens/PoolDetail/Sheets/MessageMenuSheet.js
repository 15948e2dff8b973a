import MenuSheet from "../../../Components/Sheets/MenuSheet";
import { useLocale } from "../../../Hooks/useLocale";
import { useMessageActions } from "../Chat/useMessageActions";

export default function MessageMenuSheet({ pool, message, openSheet, onClose }) {
  const { formatName, formatTimestamp } = useLocale();
  const items = useMessageActions(message, openSheet).map(
    ({ icon, title, isDestructive, onPress }) => ({
      icon,
      title,
      isDestructive,
      onPress() {
        onClose();
        onPress();
      },
    }),
  );
  return (
    <MenuSheet
      title={formatName(pool, message.senderId)}
      subtitle={formatTimestamp(message.sentAt)}
      items={items}
      onClose={onClose}
    />
  );
}
