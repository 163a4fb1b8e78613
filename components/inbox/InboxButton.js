import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useGetUnreadIdsQuery } from "../../store/inboxApi";
import { IconButton } from "../common/IconButton";

export function InboxButton() {
  const { t } = useTranslation("inbox");
  const navigation = useNavigation();
  const { data: unreadIds } = useGetUnreadIdsQuery();
  return (
    <IconButton
      icon="notifications-outline"
      label={t("title")}
      badgeCount={unreadIds?.length}
      onPress={() => navigation.navigate("Inbox")}
    />
  );
}
