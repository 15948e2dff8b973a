import { POOL_STATUS } from "@rondara/functions/domain/constants";
import { ActivityIndicator } from "react-native";

import ErrorText from "../../../Components/ErrorText";
import MenuSheet from "../../../Components/Sheets/MenuSheet";
import { useLocale } from "../../../Hooks/useLocale";
import { useShareStatement } from "../../../Hooks/useShareStatement";
import { COLORS } from "../../../Theme";

export default function StatementSheet({ pool, onClose }) {
  const { t } = useLocale();
  const task = useShareStatement(pool);
  const buildItem = (format, icon) => ({
    icon,
    title: t(`statement.formats.${format}.title`),
    subtitle: t(`statement.formats.${format}.hint`),
    requiresNetwork: true,
    children:
      task.isPending && task.input === format ? <ActivityIndicator color={COLORS.navy} /> : null,
    onPress: () => task.run(format),
  });
  const items = [
    buildItem("pdf", "file-document-outline"),
    buildItem("csv", "table-large"),
    pool.status === POOL_STATUS.ACTIVE && buildItem("summary", "message-text-outline"),
  ];

  return (
    <MenuSheet title={t("statement.title")} subtitle={pool.name} items={items} onClose={onClose}>
      <ErrorText message={task.errorMessage} />
    </MenuSheet>
  );
}
