import Button from "../../Components/Button";
import Card from "../../Components/Card";
import Consequences from "../../Components/Consequences";
import EmptyState from "../../Components/EmptyState";
import ErrorText from "../../Components/ErrorText";
import Header from "../../Components/Header";
import ListRow from "../../Components/ListRow";
import RowGroup from "../../Components/RowGroup";
import Screen from "../../Components/Screen";
import ScrollBody from "../../Components/ScrollBody";
import { useActivePools } from "../../Hooks/useHome";
import { useLocale } from "../../Hooks/useLocale";
import { useSignOut } from "../../Hooks/useSession";
import { useCallable } from "../../Hooks/useTask";
import { useToast } from "../../Hooks/useToast";

const CONSEQUENCES = ["erases", "drafts", "keepsRows", "final"];

function ActivePoolsNotice({ pools, navigation }) {
  const { t, formatRate } = useLocale();
  return (
    <ScrollBody>
      <EmptyState
        icon="account-lock-outline"
        title={t("deleteAccount.blockedTitle")}
        message={t("errors.activePoolsExist")}
      />
      <RowGroup>
        {pools.map((pool) => (
          <ListRow
            key={pool.id}
            icon="circle-multiple"
            title={pool.name}
            subtitle={formatRate(pool)}
            onPress={() => navigation.navigate("PoolDetail", { poolId: pool.id })}
          />
        ))}
      </RowGroup>
    </ScrollBody>
  );
}

function DeletionForm({ navigation }) {
  const { t } = useLocale();
  const { showSuccess } = useToast();
  const signOut = useSignOut();
  const deletion = useCallable("deleteAccount", {
    onSuccess() {
      showSuccess(t("deleteAccount.done"));
      signOut();
    },
  });

  const footer = (
    <>
      <ErrorText message={deletion.errorMessage} />
      <Button
        requiresNetwork
        variant="danger"
        label={t("deleteAccount.confirm")}
        isLoading={deletion.isPending}
        onPress={() => deletion.run()}
      />
      <Button variant="outline" label={t("common.cancel")} onPress={() => navigation.goBack()} />
    </>
  );

  return (
    <ScrollBody footer={footer}>
      <Card isPadded>
        <Consequences
          icon="alert-outline"
          tone="danger"
          title={t("deleteAccount.question")}
          items={CONSEQUENCES.map((key) => t(`deleteAccount.${key}`))}
        />
      </Card>
    </ScrollBody>
  );
}

export default function DeleteAccountScreen({ navigation }) {
  const { t } = useLocale();
  const activePools = useActivePools();
  return (
    <Screen header={<Header title={t("deleteAccount.title")} />}>
      {activePools.length > 0 ? (
        <ActivePoolsNotice pools={activePools} navigation={navigation} />
      ) : (
        <DeletionForm navigation={navigation} />
      )}
    </Screen>
  );
}
