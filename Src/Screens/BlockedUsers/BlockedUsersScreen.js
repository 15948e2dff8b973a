import Avatar from "../../Components/Avatar";
import Button from "../../Components/Button";
import EmptyState from "../../Components/EmptyState";
import Header from "../../Components/Header";
import ListRow from "../../Components/ListRow";
import RowGroup from "../../Components/RowGroup";
import Screen from "../../Components/Screen";
import ScrollBody from "../../Components/ScrollBody";
import { useLocale } from "../../Hooks/useLocale";
import { useBlockedUsers, useSetUserBlocked } from "../../Hooks/useSettings";

export default function BlockedUsersScreen() {
  const { t } = useLocale();
  const blockedUsers = useBlockedUsers();
  const setUserBlocked = useSetUserBlocked();

  return (
    <Screen header={<Header title={t("block.listTitle")} />}>
      <ScrollBody isCentered={blockedUsers.length === 0}>
        {blockedUsers.length === 0 ? (
          <EmptyState
            icon="account-heart-outline"
            title={t("block.emptyTitle")}
            message={t("block.emptyMessage")}
          />
        ) : (
          <RowGroup>
            {blockedUsers.map(({ id, displayName }) => (
              <ListRow
                key={id}
                leading={<Avatar userId={id} displayName={displayName} />}
                title={displayName ?? t("common.formerMember")}
              >
                <Button
                  requiresNetwork
                  variant="link"
                  label={t("block.unblock")}
                  onPress={() => setUserBlocked(id, false)}
                />
              </ListRow>
            ))}
          </RowGroup>
        )}
      </ScrollBody>
    </Screen>
  );
}
