import { PAYMENT_METHOD_TYPES } from "@rondara/functions/domain/constants";
import { useState } from "react";

import Banner from "../../Components/Banner";
import Button from "../../Components/Button";
import EmptyState from "../../Components/EmptyState";
import Header from "../../Components/Header";
import ListRow from "../../Components/ListRow";
import RowGroup from "../../Components/RowGroup";
import Screen from "../../Components/Screen";
import ScrollBody from "../../Components/ScrollBody";
import { useLocale } from "../../Hooks/useLocale";
import { useProfile } from "../../Hooks/useSession";
import PaymentMethodSheet from "./PaymentMethodSheet";

const ICONS = { bank: "bank-outline", cash: "cash", other: "wallet-outline" };

export default function PaymentMethodsScreen() {
  const { t } = useLocale();
  const { paymentMethods } = useProfile();
  const [sheetProps, setSheetProps] = useState(null);
  const canAdd = paymentMethods.length < PAYMENT_METHOD_TYPES.length;
  const footer = canAdd && (
    <Button
      icon="plus"
      label={t("paymentMethods.add")}
      onPress={() => setSheetProps({ method: null })}
    />
  );

  return (
    <Screen header={<Header title={t("paymentMethods.title")} />}>
      <ScrollBody footer={footer}>
        {paymentMethods.length === 0 ? (
          <EmptyState
            icon="wallet-outline"
            title={t("paymentMethods.emptyTitle")}
            message={t("paymentMethods.emptyMessage")}
          />
        ) : (
          <RowGroup>
            {paymentMethods.map((method) => (
              <ListRow
                key={method.type}
                icon={ICONS[method.type] ?? "cellphone-check"}
                title={t(`methods.${method.type}`)}
                subtitle={method.details}
                onPress={() => setSheetProps({ method })}
              />
            ))}
          </RowGroup>
        )}
        <Banner icon="eye-lock-outline" tone="pale" message={t("paymentMethods.visibility")} />
      </ScrollBody>
      {sheetProps && <PaymentMethodSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </Screen>
  );
}
