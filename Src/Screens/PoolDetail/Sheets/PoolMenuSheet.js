import { useNavigation } from "@react-navigation/native";
import { POOL_STATUS } from "@rondara/functions/domain/constants";
import { isPoolClosed } from "@rondara/functions/domain/pools";

import MenuSheet from "../../../Components/Sheets/MenuSheet";
import { useLocale } from "../../../Hooks/useLocale";
import { useIsCaptain } from "../../../Hooks/usePool";

export default function PoolMenuSheet({ pool, openSheet, onClose }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isCaptain = useIsCaptain(pool);
  const isDraft = pool.status === POOL_STATUS.DRAFT;
  const hasStarted = pool.startedAt !== null;

  function openScreen(routeName) {
    onClose();
    navigation.navigate(routeName, { poolId: pool.id });
  }

  const items = [
    { icon: "text-box-outline", title: t("poolMenu.terms"), onPress: () => openSheet("terms") },
    hasStarted && {
      icon: "scale-balance",
      title: t("balances.title"),
      onPress: () => openScreen("Balances"),
    },
    hasStarted && {
      icon: "file-export-outline",
      title: t("statement.title"),
      onPress: () => openSheet("statement"),
    },
    isDraft &&
      isCaptain && {
        icon: "pencil-outline",
        title: t("poolMenu.editTerms"),
        requiresNetwork: true,
        onPress: () => openScreen("EditTerms"),
      },
    isDraft &&
      !isCaptain && {
        icon: "exit-to-app",
        title: t("leave.action"),
        isDestructive: true,
        requiresNetwork: true,
        onPress: () => openSheet("leavePool"),
      },
    isCaptain &&
      !isPoolClosed(pool) && {
        icon: "cancel",
        title: t("cancelPool.action"),
        isDestructive: true,
        requiresNetwork: true,
        onPress: () => openSheet("cancelPool"),
      },
  ];
  return <MenuSheet title={pool.name} items={items} onClose={onClose} />;
}
