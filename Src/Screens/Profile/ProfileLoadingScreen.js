import { APP_NAME } from "@rondara/functions/domain/appIdentity";

import Header from "../../Components/Header";
import LoadingState from "../../Components/LoadingState";
import Screen from "../../Components/Screen";
import ScrollBody from "../../Components/ScrollBody";
import { useSignOut } from "../../Hooks/useSession";

export default function ProfileLoadingScreen() {
  const signOut = useSignOut();
  return (
    <Screen header={<Header title={APP_NAME} onBack={signOut} />}>
      <ScrollBody>
        <LoadingState />
      </ScrollBody>
    </Screen>
  );
}
