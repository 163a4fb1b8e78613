import { useTranslation } from "react-i18next";
import { useLegalPages } from "../../hooks/useLegalPages";
import { Icon } from "../common/Icon";
import { RowGroup } from "../common/RowGroup";
import { SettingsRow } from "../common/SettingsRow";

const PAGES = [
  { name: "support", icon: "help-buoy", color: "accent" },
  { name: "terms", icon: "document-text", color: "textSecondary" },
  { name: "privacy", icon: "shield-checkmark", color: "textSecondary" },
];

export function HelpGroup() {
  const { t } = useTranslation("settings");
  const { openPage } = useLegalPages();
  return (
    <RowGroup title={t("help")}>
      {PAGES.map(({ name, icon, color }) => (
        <SettingsRow
          key={name}
          accessibilityRole="link"
          icon={icon}
          color={color}
          label={t(`auth:legal.${name}`)}
          trailing={<Icon name="open-outline" size={17} color="textSecondary" />}
          onPress={() => openPage(name)}
        />
      ))}
    </RowGroup>
  );
}
