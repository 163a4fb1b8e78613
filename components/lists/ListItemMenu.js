import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useListEditing } from "../../hooks/useListEditing";
import { formatTitleMeta } from "../../utils/format";
import { ActionSheet } from "../common/ActionSheet";
import { AddToListSheet } from "./AddToListSheet";

export function ListItemMenu({ list, title, isVisible, onClose }) {
  const { t } = useTranslation("lists");
  const navigation = useNavigation();
  const listPicker = useDisclosure();
  const { removeTitle } = useListEditing(list);

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        onClose={onClose}
        icon="film"
        title={title.name}
        subtitle={formatTitleMeta(title)}
        actions={[
          {
            icon: "information-circle",
            label: t("detail.viewDetails"),
            onPress: () => navigation.push("TitleDetail", { titleId: title.id }),
          },
          { icon: "albums", label: t("detail.addToAnotherList"), onPress: listPicker.open },
          {
            icon: "trash",
            label: t("detail.remove"),
            isDestructive: true,
            onPress: () => removeTitle(title),
          },
        ]}
      />
      <AddToListSheet title={title} isVisible={listPicker.isVisible} onClose={listPicker.close} />
    </>
  );
}
