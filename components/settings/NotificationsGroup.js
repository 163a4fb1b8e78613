import { useTranslation } from "react-i18next";
import { useAccount } from "../../hooks/useAccount";
import { useSaveUserFields } from "../../hooks/useSaveUserFields";
import { RowGroup } from "../common/RowGroup";
import { SwitchRow } from "../common/SwitchRow";

const TOGGLES = [
  { name: "invites", icon: "mail", color: "accent" },
  { name: "pollResults", icon: "trophy", color: "rating" },
  { name: "comments", icon: "chatbubble", color: "success" },
  { name: "followers", icon: "person-add", color: "pro" },
];

export function NotificationsGroup() {
  const { t } = useTranslation("settings");
  const { user } = useAccount();
  const { saveUserFields } = useSaveUserFields();
  return (
    <RowGroup title={t("notifications.title")} footer={t("notifications.footer")}>
      {TOGGLES.map(({ name, icon, color }) => (
        <SwitchRow
          key={name}
          icon={icon}
          color={color}
          label={t(`notifications.${name}`)}
          value={user.notifications[name]}
          onValueChange={(isEnabled) => saveUserFields({ [`notifications.${name}`]: isEnabled })}
        />
      ))}
    </RowGroup>
  );
}
