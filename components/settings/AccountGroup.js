import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useDeferredAction } from "../../hooks/useDeferredAction";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useServices } from "../../hooks/useServices";
import { useSignOut } from "../../hooks/useSignOut";
import { getAccountEmail } from "../../services/auth";
import { selectPendingMutations } from "../../store/outboxSlice";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { RowGroup } from "../common/RowGroup";
import { SettingsRow } from "../common/SettingsRow";

export function AccountGroup() {
  const { t } = useTranslation("settings");
  const { firebase } = useServices();
  const signOut = useSignOut();
  const navigation = useNavigation();
  const signOutSheet = useDisclosure();
  // Signing out unmounts this screen, which must not happen while iOS is presenting the sheet.
  const { closeThenRun, onClosed } = useDeferredAction(signOutSheet.close);
  const unsyncedCount = useSelector((state) => selectPendingMutations(state).length);
  const hasUnsyncedChanges = unsyncedCount > 0;

  return (
    <>
      <RowGroup title={t("account")}>
        <SettingsRow
          icon="log-out"
          color="textSecondary"
          label={t("signOut.label")}
          description={getAccountEmail(firebase)}
          trailing={null}
          onPress={signOutSheet.open}
        />
        <SettingsRow
          isDestructive
          icon="trash"
          label={t("deletion.title")}
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </RowGroup>
      <ConfirmSheet
        isVisible={signOutSheet.isVisible}
        onClose={signOutSheet.close}
        onClosed={onClosed}
        onConfirm={() => closeThenRun(signOut)}
        icon={hasUnsyncedChanges ? "cloud-offline" : "log-out"}
        isDestructive={hasUnsyncedChanges}
        title={t("signOut.title")}
        message={
          hasUnsyncedChanges
            ? t("signOut.unsynced", { count: unsyncedCount })
            : t("signOut.message")
        }
        confirmLabel={t(hasUnsyncedChanges ? "signOut.confirmUnsynced" : "signOut.confirm")}
      />
    </>
  );
}
