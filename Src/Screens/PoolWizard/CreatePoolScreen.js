import { FREQUENCY } from "@rondara/functions/domain/constants";
import { getDefaultStartDate } from "@rondara/functions/domain/schedule";
import { useState } from "react";

import { useCreatePool } from "../../Hooks/useCreatePool";
import { useLocale } from "../../Hooks/useLocale";
import { useProfile, useToday } from "../../Hooks/useSession";
import { getCountryCurrency } from "../../Utils/Goals/priceLevels";
import PoolWizard from "./PoolWizard";

const DEFAULT_TERMS = {
  name: "",
  frequency: FREQUENCY.WEEKLY,
  seats: 5,
  swapsRequireApproval: false,
  paperRoundCount: 0,
};

export default function CreatePoolScreen({ navigation, route }) {
  const { t } = useLocale();
  const [acceptedDisclaimer, setAcceptedDisclaimer] = useState(false);
  const task = useCreatePool({
    onSuccess(poolId) {
      const [homeRoute] = navigation.getState().routes;
      navigation.reset({
        index: 1,
        routes: [homeRoute, { name: "PoolDetail", params: { poolId } }],
      });
    },
  });
  const initialTerms = {
    ...DEFAULT_TERMS,
    currency: getCountryCurrency(useProfile().country),
    startDate: getDefaultStartDate(DEFAULT_TERMS.frequency, useToday()),
    ...route.params?.suggestedTerms,
  };

  return (
    <PoolWizard
      title={t("home.create")}
      initialTerms={initialTerms}
      submission={{
        label: t("wizard.create"),
        task,
        disclaimer: { isAccepted: acceptedDisclaimer, onChange: setAcceptedDisclaimer },
      }}
      onSubmit={(terms) => task.run({ terms, acceptedDisclaimer })}
    />
  );
}
