import { SHARED_TASTE_LIMITS } from "@backrow/domain/ai";
import { useTranslation } from "react-i18next";
import { useSaveUserFields } from "../../hooks/useSaveUserFields";
import { ACTION_STYLES } from "../../theme";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { RowGroup } from "../common/RowGroup";
import { SettingsRow } from "../common/SettingsRow";

const SHARED_DATA = [
  { name: "prompt", icon: "chatbubble-ellipses", color: "accent" },
  { name: "genres", icon: "film", color: "warning" },
  { name: "watched", ...ACTION_STYLES.watched },
  { name: "favorites", ...ACTION_STYLES.favorite },
];

/** Sets hasAiConsent on the account when the user agrees, and then closes. */
export function AiConsentSheet({ isVisible, onClose, onClosed }) {
  const { t } = useTranslation("ai");
  const { saveUserFields, isSaving } = useSaveUserFields();

  async function saveConsent() {
    if (await saveUserFields({ hasAiConsent: true })) {
      onClose();
    }
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      onClose={onClose}
      onClosed={onClosed}
      onConfirm={saveConsent}
      isLoading={isSaving}
      isDestructive={false}
      icon="shield-checkmark"
      title={t("consent.title")}
      message={t("consent.message")}
      confirmLabel={t("consent.confirm")}
      cancelLabel={t("consent.cancel")}
    >
      <RowGroup footer={t("consent.footer")}>
        {SHARED_DATA.map(({ name, icon, color }) => (
          <SettingsRow
            key={name}
            icon={icon}
            color={color}
            label={t(`consent.${name}`, SHARED_TASTE_LIMITS)}
          />
        ))}
      </RowGroup>
    </ConfirmSheet>
  );
}
