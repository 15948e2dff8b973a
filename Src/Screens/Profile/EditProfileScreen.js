import { profileSchema } from "@rondara/functions/domain/schemas";

import Button from "../../Components/Button";
import ErrorText from "../../Components/ErrorText";
import Header from "../../Components/Header";
import Screen from "../../Components/Screen";
import ScrollBody from "../../Components/ScrollBody";
import DiscardGuard from "../../Components/Sheets/DiscardGuard";
import { useForm } from "../../Hooks/useForm";
import { useLocale } from "../../Hooks/useLocale";
import { useProfile } from "../../Hooks/useSession";
import { useCallable } from "../../Hooks/useTask";
import ProfileFields from "./ProfileFields";

export default function EditProfileScreen({ navigation }) {
  const { t } = useLocale();
  const { displayName, country } = useProfile();
  const update = useCallable("updateProfile", { onSuccess: () => navigation.popTo("Settings") });
  const form = useForm({
    schema: profileSchema,
    initialValues: { displayName, country },
    onSubmit: update.run,
  });

  const footer = (
    <>
      <ErrorText message={update.errorMessage} />
      <Button
        requiresNetwork
        label={t("common.save")}
        isLoading={update.isPending}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <Screen header={<Header title={t("settings.editProfile")} />}>
      <ScrollBody footer={footer}>
        <ProfileFields form={form} />
      </ScrollBody>
      <DiscardGuard hasChanges={form.dirty} />
    </Screen>
  );
}
