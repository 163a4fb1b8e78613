import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAccount } from "../../hooks/useAccount";
import { formatCalendarDate } from "../../utils/format";
import { Avatar } from "../common/Avatar";
import { IconButton } from "../common/IconButton";
import { Pill } from "../common/Pill";
import { PosterTile } from "../common/PosterTile";
import { RatingPill } from "../common/RatingPill";
import { Text } from "../common/Text";
import { TitleRow } from "../common/TitleRow";

function AddedBy({ authorId, author }) {
  const { t } = useTranslation("lists");
  const { userId } = useAccount();

  function getLabel() {
    if (authorId === userId) return t("detail.addedByYou");
    if (authorId === null) return t("detail.addedByFormerMember");
    return author ? t("detail.addedBy", { name: author.displayName }) : t("detail.addedByMember");
  }

  return (
    <View style={styles.addedBy}>
      <Avatar user={author} size={20} />
      <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.label}>
        {getLabel()}
      </Text>
    </View>
  );
}

/** One title of a list, as a row or a grid tile. authorsById is null where authors are not shown. */
export function ListItemCell({ item, isTile, authorsById, onOpenMenu }) {
  const { t } = useTranslation("lists");
  const navigation = useNavigation();
  const { title, addedBy } = item;
  const author = authorsById?.[addedBy];
  const menuLabel = t("detail.itemOptions", { name: title.name });
  const openTitle = () => navigation.push("TitleDetail", { titleId: title.id });
  const openMenu = () => onOpenMenu(item);

  function renderDetail() {
    if (authorsById) return <AddedBy authorId={addedBy} author={author} />;
    if (item.isDateExact)
      return <Pill icon="eye" color="success" label={formatCalendarDate(item.watchedAt)} />;
    return <RatingPill rating={title.rating} />;
  }

  if (isTile) {
    return (
      <PosterTile
        title={title}
        caption={String(title.year)}
        overlay={author && <Avatar user={author} size={24} />}
        onPress={openTitle}
        onLongPress={openMenu}
        accessibilityActions={[{ name: "openMenu", label: menuLabel }]}
        onAccessibilityAction={openMenu}
      />
    );
  }
  return (
    <TitleRow
      title={title}
      onPress={openTitle}
      onLongPress={openMenu}
      trailing={
        <IconButton variant="plain" icon="ellipsis-vertical" label={menuLabel} onPress={openMenu} />
      }
    >
      {renderDetail()}
    </TitleRow>
  );
}

const styles = StyleSheet.create({
  addedBy: { flexDirection: "row", alignItems: "center", gap: 6, marginTop: 2 },
  label: { flexShrink: 1 },
});
