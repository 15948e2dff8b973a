import { MEMBERSHIP_STATUS } from "@rondara/functions/domain/constants";
import { StyleSheet, View } from "react-native";

import Avatar from "../../../Components/Avatar";
import ButtonPair from "../../../Components/ButtonPair";
import Caption from "../../../Components/Caption";
import ListRow from "../../../Components/ListRow";
import RowGroup from "../../../Components/RowGroup";
import SectionTitle from "../../../Components/SectionTitle";
import { useLocale } from "../../../Hooks/useLocale";
import { useMemberships } from "../../../Hooks/usePool";
import { useNow } from "../../../Hooks/useSession";
import { useCallable } from "../../../Hooks/useTask";
import { useToast } from "../../../Hooks/useToast";
import { SPACING } from "../../../Theme";
import { sortByKey } from "../../../Utils/collections";

function DecisionButtons({ pool, membership }) {
  const { t } = useLocale();
  const { showError } = useToast();
  const decision = useCallable("decideJoinRequest", { onError: showError });
  const isFull = pool.memberIds.length >= pool.seats;
  const isRequested = membership.status === MEMBERSHIP_STATUS.REQUESTED;
  const buildButton = (isApproved) => ({
    label: t(isApproved ? "common.approve" : "common.decline"),
    requiresNetwork: true,
    isLoading: decision.isPending && decision.input.isApproved === isApproved,
    onPress: () => decision.run({ poolId: pool.id, applicantId: membership.userId, isApproved }),
  });

  return (
    <View style={styles.buttons}>
      <ButtonPair
        secondary={isRequested && buildButton(false)}
        primary={{
          ...buildButton(true),
          variant: isRequested ? "navy" : "outline",
          isDisabled: isFull,
        }}
      />
      {isFull && <Caption isCentered>{t("errors.poolFull")}</Caption>}
    </View>
  );
}

/** The Captain's list of the people whose membership has `status`. */
export default function Applicants({ pool, status }) {
  const { t, formatElapsed } = useLocale();
  const now = useNow();
  const memberships = Object.values(useMemberships(pool.id)).filter(
    (membership) => membership.status === status && membership.displayName,
  );
  if (memberships.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionTitle title={t(`members.sections.${status}`)} />
      <RowGroup>
        {sortByKey(memberships, ({ requestedAt }) => requestedAt).map((membership) => (
          <View key={membership.id}>
            <ListRow
              leading={<Avatar userId={membership.userId} displayName={membership.displayName} />}
              title={membership.displayName}
              subtitle={formatElapsed(membership.decidedAt ?? membership.requestedAt, now)}
            />
            {status !== MEMBERSHIP_STATUS.INVITED && (
              <DecisionButtons pool={pool} membership={membership} />
            )}
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginBottom: SPACING.md },
  buttons: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
