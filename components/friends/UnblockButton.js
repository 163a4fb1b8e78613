import { useTranslation } from "react-i18next";
import { useUnblockUserMutation } from "../../store/moderationApi";
import { Button } from "../common/Button";
import { showErrorToast, showToast } from "../common/toast";

export function UnblockButton({ user, size = "small", style }) {
  const { t } = useTranslation("friends");
  const [unblockUser] = useUnblockUserMutation();
  const name = user.displayName;

  function handleUnblock() {
    const showConfirmation = () => showToast({ message: t("unblock.done", { name }) });
    unblockUser(user.id).unwrap().then(showConfirmation, showErrorToast);
  }

  return (
    <Button
      label={t("unblock.action")}
      accessibilityLabel={t("unblock.label", { name })}
      variant="secondary"
      size={size}
      onPress={handleUnblock}
      style={style}
    />
  );
}
