import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { Pill } from "../common/Pill";
import { PosterTile } from "../common/PosterTile";
import { Stars } from "../common/Stars";

const POSTER_WIDTH = 88;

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
});
