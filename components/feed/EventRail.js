import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { useSaveToggle } from "../../hooks/useSaveToggle";
import { MIN_TARGET_SIZE, radius, spacing, useTheme, withAlpha } from "../../theme";
import { Icon } from "../common/Icon";
import { Pill } from "../common/Pill";
import { PosterTile } from "../common/PosterTile";
import { PressableScale } from "../common/PressableScale";
import { Stars } from "../common/Stars";

const POSTER_WIDTH = 100;

function SaveButton({ title }) {
  const { t } = useTranslation("feed");
  const { colors } = useTheme();
  const { isSaved, toggleSaved } = useSaveToggle(title);
  const backgroundColor = isSaved ? colors.accentFill : withAlpha(colors.imageScrim, 0.65);
  return (
    <PressableScale
      accessibilityLabel={t("save.label", { name: title.name })}
      aria-selected={isSaved}
      onPress={toggleSaved}
      style={styles.saveButton}
    >
      <View style={[styles.saveDisc, { backgroundColor }]}>
        <Icon name={isSaved ? "bookmark" : "bookmark-outline"} size={14} color="onImage" />
      </View>
    </PressableScale>
  );
}

function EventTile({ event, onPress }) {
  const { t } = useTranslation("feed");
  const { actor, verb, title, review, commentCount = 0 } = event;
  return (
    <View style={styles.tile}>
      <PosterTile
        title={title}
        width={POSTER_WIDTH}
        accessibilityLabel={t(`events.${verb}`, { actor: actor.displayName, title: title.name })}
        overlay={
          commentCount > 0 && (
            <Pill variant="overlay" icon="chatbubble" label={String(commentCount)} />
          )
        }
        onPress={onPress}
      />
      <SaveButton title={title} />
      {review && <Stars stars={review.stars} size={12} />}
    </View>
  );
}

/** The posters of a run of events. It extends through the padding of its card. */
export function EventRail({ events, onPressEvent }) {
  return (
    <FlatList
      horizontal
      data={events}
      initialNumToRender={4}
      windowSize={3}
      renderItem={({ item: event }) => (
        <EventTile event={event} onPress={() => onPressEvent(event)} />
      )}
      showsHorizontalScrollIndicator={false}
      style={styles.rail}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  rail: { marginHorizontal: -spacing.md },
  content: { gap: 10, paddingHorizontal: spacing.md },
  tile: { gap: 2 },
  saveButton: {
    position: "absolute",
    top: 0,
    right: 0,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "flex-end",
    padding: spacing.xs,
  },
  saveDisc: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
