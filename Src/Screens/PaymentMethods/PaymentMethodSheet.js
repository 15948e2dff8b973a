import { PAYMENT_METHOD_TYPES } from "@rondara/functions/domain/constants";
import { paymentMethodSchema } from "@rondara/functions/domain/schemas";

import Button from "../../Components/Button";
import ErrorText from "../../Components/ErrorText";
import ChipGroup from "../../Components/Fields/ChipGroup";
import TextField from "../../Components/Fields/TextField";
import Sheet from "../../Components/Sheets/Sheet";
import { useForm } from "../../Hooks/useForm";
import { useLocale } from "../../Hooks/useLocale";
import { useProfile } from "../../Hooks/useSession";
import { useCallable } from "../../Hooks/useTask";

// Their details are sentences. The details of the others are handles or numbers.
const FREE_TEXT_TYPES = ["bank", "cash", "other"];

/** Edits the saved `method`, or adds one when it is null. A user has one method of each type. */
export default function PaymentMethodSheet({ method, onClose }) {
  const { t } = useLocale();
  const { paymentMethods } = useProfile();
  const task = useCallable("savePaymentMethods", { onSuccess: onClose });
  const unusedTypes = PAYMENT_METHOD_TYPES.filter(
    (type) => !paymentMethods.some((saved) => saved.type === type),
  );

  function saveMethod(edited) {
    const methodsByType = new Map([...paymentMethods, edited].map((entry) => [entry.type, entry]));
    return task.run({ paymentMethods: [...methodsByType.values()] });
  }

  const form = useForm({
    schema: paymentMethodSchema,
    initialValues: method ?? { type: unusedTypes[0], details: "" },
    onSubmit: saveMethod,
  });
  const { type } = form.values;
  const isHandle = !FREE_TEXT_TYPES.includes(type);
  const removeMethod = () =>
    task.run({ paymentMethods: paymentMethods.filter((saved) => saved.type !== type) });

  return (
    <Sheet
      title={method ? t(`methods.${type}`) : t("paymentMethods.add")}
      subtitle={t("paymentMethods.visibility")}
      onClose={onClose}
    >
      {!method && (
        <ChipGroup
          label={t("statement.columns.method")}
          options={unusedTypes.map((value) => ({ value, label: t(`methods.${value}`) }))}
          {...form.bindField("type")}
        />
      )}
      <TextField
        isInSheet
        isLeftToRight={isHandle}
        isOptional={type === "cash"}
        label={t(`paymentMethods.detailLabels.${type}`)}
        autoCapitalize={isHandle ? "none" : "sentences"}
        autoCorrect={false}
        {...form.bindField("details")}
      />
      <ErrorText message={task.errorMessage} />
      <Button
        requiresNetwork
        label={t("common.save")}
        isLoading={task.isPending}
        onPress={form.submitForm}
      />
      {method && (
        <Button
          requiresNetwork
          variant="outline"
          icon="trash-can-outline"
          label={t("common.remove")}
          onPress={removeMethod}
        />
      )}
    </Sheet>
  );
}
