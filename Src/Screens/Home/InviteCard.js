import { useNavigation } from "@react-navigation/native";

import Card from "../../Components/Card";
import ListRow from "../../Components/ListRow";
import { useLocale } from "../../Hooks/useLocale";
import { describeApplication } from "../../Utils/applicationStates";

function ApplicationRow({ membership }) {
  const { t, formatRate, joinPhrases } = useLocale();
  const navigation = useNavigation();
  const { poolId, inviteCode, preview } = membership;
  const { state, icon, tone } = describeApplication(membership);

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={preview.name}
      subtitle={joinPhrases(t(`application.${state}.title`), formatRate(preview))}
      onPress={() =>
        inviteCode
          ? navigation.navigate("JoinPool", { code: inviteCode, invitedPoolId: poolId })
          : navigation.navigate("PoolDetail", { poolId })
      }
    />
  );
}

/** A request or invitation of the user, or the `code` of an invite link that is unanswered. */
export default function InviteCard({ membership, code }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Card>
      {membership ? (
        <ApplicationRow membership={membership} />
      ) : (
        <ListRow
          icon="ticket-confirmation-outline"
          tone="cream"
          title={t("home.linkInviteTitle")}
          subtitle={t("home.linkInviteMessage")}
          onPress={() => navigation.navigate("JoinPool", { code })}
        />
      )}
    </Card>
  );
}
