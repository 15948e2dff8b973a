import { useNavigation } from "@react-navigation/native";
import { SWAP_STATUS } from "@rondara/functions/domain/constants";

import Card from "../../Components/Card";
import ListRow from "../../Components/ListRow";
import { useLocale } from "../../Hooks/useLocale";

const APPEARANCES = {
  overdue: { icon: "alert-circle-outline", tone: "danger", tab: "rounds" },
  disputed: { icon: "close-circle-outline", tone: "danger", tab: "rounds" },
  confirm: { icon: "check-all", tone: "success", tab: "rounds" },
  joinRequests: { icon: "account-plus-outline", tone: "cream", tab: "members" },
  swap: { icon: "swap-horizontal", tone: "cream", tab: "members" },
};

function describeSwapTask({ pool, swapRequest }, { t, formatDate, formatShortName }) {
  if (swapRequest.status === SWAP_STATUS.AWAITING_CAPTAIN)
    return { title: t("tasks.swapApproval") };
  return {
    title: t("swap.asks", { name: formatShortName(pool, swapRequest.fromUserId) }),
    detail: t("tasks.swapDates", {
      ownDate: formatDate(pool.rounds[swapRequest.toTurn].dueDate),
      otherDate: formatDate(pool.rounds[swapRequest.fromTurn].dueDate),
    }),
  };
}

function describeTask(task, localeContext) {
  const { t, formatDate, formatMoney, formatShortName } = localeContext;
  const { type, pool, round, count } = task;
  if (type === "swap") return describeSwapTask(task, localeContext);
  if (type === "confirm" || type === "joinRequests")
    return { title: t(`tasks.${type}`, { count }) };
  return {
    title: t(`tasks.${type}`, {
      name: formatShortName(pool, round.recipientUserId),
      amount: formatMoney(pool.amount, pool.currency),
    }),
    detail: t("pool.due", { date: formatDate(round.dueDate) }),
  };
}

export default function TaskCard({ task }) {
  const navigation = useNavigation();
  const localeContext = useLocale();
  const { icon, tone, tab } = APPEARANCES[task.type];
  const { title, detail } = describeTask(task, localeContext);

  return (
    <Card>
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        subtitle={localeContext.joinPhrases(task.pool.name, detail)}
        onPress={() =>
          navigation.navigate("PoolDetail", {
            poolId: task.pool.id,
            tab,
            roundIndex: task.round?.index,
          })
        }
      />
    </Card>
  );
}
