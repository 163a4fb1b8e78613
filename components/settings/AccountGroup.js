import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { useDisclosure } from "../../hooks/useDisclosure";
import { selectPendingMutations } from "../../store/outboxSlice";
import { signOutUser } from "../../store/session";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { RowGroup } from "../common/RowGroup";
import { SettingsRow } from "../common/SettingsRow";
import { showErrorToast } from "../common/toast";

export function AccountGroup() {
  const { t } = useTranslation("settings");
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const signOutSheet = useDisclosure();
  const [shouldSignOut, setShouldSignOut] = useState(false);
  const unsyncedCount = useSelector((state) => selectPendingMutations(state).length);
  const hasUnsyncedChanges = unsyncedCount > 0;

  function handleConfirm() {
    setShouldSignOut(true);
    signOutSheet.close();
  }

  // Signing out unmounts this screen, which must not happen while iOS is presenting the sheet.
  function handleClosed() {
    if (shouldSignOut) {
      setShouldSignOut(false);
      dispatch(signOutUser()).catch(showErrorToast);
    }
  }

  return (
    <>
      <RowGroup title={t("account")}>
        <SettingsRow
          icon="log-out"
          color="textSecondary"
          label={t("signOut.label")}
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
        onClosed={handleClosed}
        onConfirm={handleConfirm}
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
