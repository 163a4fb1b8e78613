import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import ReorderableList from "react-native-reorderable-list";
import { Button } from "../../components/common/Button";
import { Header } from "../../components/common/Header";
import { Screen } from "../../components/common/Screen";
import { DRAG_DELAY_MS, ReorderRow } from "../../components/lists/ReorderRow";
import { useListReordering } from "../../hooks/useListReordering";
import { spacing } from "../../theme";

/** Slightly longer than a row's long press, so scrolling and the back gesture keep working. */
const PAN_DELAY_MS = DRAG_DELAY_MS + 20;

export function ReorderListScreen({ navigation, route }) {
  const { t } = useTranslation("lists");
  const { items, loadMore, moveItem } = useListReordering(route.params.listId);
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS), []);

  function renderRow({ item, index }) {
    return (
      <ReorderRow
        title={item.title}
        onMoveUp={index > 0 ? () => moveItem({ from: index, to: index - 1 }) : undefined}
        onMoveDown={
          index < items.length - 1 ? () => moveItem({ from: index, to: index + 1 }) : undefined
        }
      />
    );
  }

  return (
    <Screen
      header={<Header hasBackButton title={t("reorder.title")} subtitle={t("reorder.subtitle")} />}
      footer={<Button label={t("common:done")} onPress={() => navigation.goBack()} />}
      hasGutter={false}
    >
      <ReorderableList
        data={items}
        keyExtractor={(item) => item.titleId}
        renderItem={renderRow}
        onReorder={moveItem}
        onEndReached={loadMore}
        panGesture={panGesture}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
});
