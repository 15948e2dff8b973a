import { MIN_SEATS } from "@rondara/functions/domain/limits";
import { pickTerms } from "@rondara/functions/domain/terms";

import { useLocale } from "../../Hooks/useLocale";
import { useCallable } from "../../Hooks/useTask";
import PoolWizard from "./PoolWizard";

export default function EditTermsScreen({ navigation, pool }) {
  const { t } = useLocale();
  const poolId = pool.id;
  const task = useCallable("editTerms", {
    onSuccess: () => navigation.popTo("PoolDetail", { poolId }),
  });
  return (
    <PoolWizard
      title={t("poolMenu.editTerms")}
      initialTerms={pickTerms(pool)}
      minSeats={Math.max(MIN_SEATS, pool.memberIds.length)}
      submission={{ label: t("wizard.saveChanges"), task }}
      onSubmit={(terms) => task.run({ poolId, terms })}
    />
  );
}
