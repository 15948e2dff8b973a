import { addCalendarMonths } from "@rondara/functions/domain/dates";
import { MIN_BIRTH_DATE, newProfileSchema } from "@rondara/functions/domain/schemas";

import Button from "../../Components/Button";
import ErrorText from "../../Components/ErrorText";
import DateField from "../../Components/Fields/DateField";
import Header from "../../Components/Header";
import Screen from "../../Components/Screen";
import ScrollBody from "../../Components/ScrollBody";
import { useForm } from "../../Hooks/useForm";
import { useLocale } from "../../Hooks/useLocale";
import { useDeviceSettings, useSignOut, useToday } from "../../Hooks/useSession";
import { useCompleteProfile } from "../../Hooks/useSignIn";
import ProfileFields from "./ProfileFields";

const PICKER_START_AGE_MONTHS = 30 * 12;

export default function CompleteProfileScreen() {
  const { t } = useLocale();
  const today = useToday();
  const signOut = useSignOut();
  const completion = useCompleteProfile();
  const form = useForm({
    schema: newProfileSchema,
    initialValues: { displayName: "", birthDate: "", country: useDeviceSettings().country ?? "" },
    onSubmit: completion.run,
  });

  const footer = (
    <>
      <ErrorText message={completion.errorMessage} />
      <Button
        requiresNetwork
        label={t(completion.error ? "common.tryAgain" : "profile.create")}
        isLoading={completion.isPending}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <Screen
      header={
        <Header title={t("profile.title")} subtitle={t("profile.subtitle")} onBack={signOut} />
      }
    >
      <ScrollBody footer={footer}>
        <ProfileFields form={form}>
          <DateField
            label={t("profile.birthDate")}
            hint={t("profile.birthDateHint")}
            initialDate={addCalendarMonths(today, -PICKER_START_AGE_MONTHS)}
            min={MIN_BIRTH_DATE}
            max={today}
            {...form.bindField("birthDate")}
          />
        </ProfileFields>
      </ScrollBody>
    </Screen>
  );
}
