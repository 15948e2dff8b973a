import { CONTRIBUTION_ACTION, CONTRIBUTION_STATUS } from "@rondara/functions/domain/constants";

import Banner from "../../Components/Banner";
import IconTile from "../../Components/IconTile";
import ListRow from "../../Components/ListRow";
import LoadingState from "../../Components/LoadingState";
import RowGroup from "../../Components/RowGroup";
import { useLocale } from "../../Hooks/useLocale";

const APPEARANCES = {
  [CONTRIBUTION_ACTION.SEND]: { icon: "send", tone: "info" },
  [CONTRIBUTION_ACTION.CONFIRM]: { icon: "check", tone: "success" },
  [CONTRIBUTION_ACTION.DISPUTE]: { icon: "close", tone: "danger" },
  [CONTRIBUTION_ACTION.UNDO]: { icon: "undo", tone: "warning" },
};

export default function HistoryList({ pool, contribution: { status, history, version } }) {
  const { t, formatName, formatTimestamp, joinPhrases } = useLocale();
  // Each action adds one entry and one version, so a shorter history has not loaded.
  if (history.length < version) return <LoadingState cardCount={1} />;
  if (history.length === 0) {
    return (
      <Banner
        icon="history"
        tone="pale"
        message={t(
          status === CONTRIBUTION_STATUS.PAPER ? "receipt.paperHistory" : "receipt.noHistory",
        )}
      />
    );
  }

  return (
    <RowGroup>
      {history.map(({ clientActionId, action, actorUserId, method, note, at, isQueued }) => (
        <ListRow
          accessible
          key={clientActionId}
          leading={<IconTile isRound size={36} {...APPEARANCES[action]} />}
          title={t(`receipt.actions.${action}`, { name: formatName(pool, actorUserId) })}
          subtitle={joinPhrases(
            isQueued ? t("status.queued") : formatTimestamp(at),
            method && t(`methods.${method}`),
            note && t("common.quoted", { text: note }),
          )}
        />
      ))}
    </RowGroup>
  );
}
