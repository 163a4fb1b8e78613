import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "../../theme";
import { Card } from "../common/Card";
import { EventActions } from "./EventActions";
import { EventHeading } from "./EventHeading";
import { EventRail } from "./EventRail";
import { EventTitle } from "./EventTitle";
import { ReviewText } from "./ReviewText";

/** A feed row for a run of one or more events, each of which opens its thread. */
export function EventCard({ events }) {
  const { t } = useTranslation("feed");
  const navigation = useNavigation();
  const [newestEvent, ...olderEvents] = events;
  const { actor, verb, title, review } = newestEvent;
  // A run of reviews shows its newest in full, since a poster cannot carry the text.
  const isNewestInFull = olderEvents.length === 0 || verb === "reviewed";
  const railEvents = isNewestInFull ? olderEvents : events;

  const openThread = (event) => navigation.push("Thread", { activityId: event.id });
  const openNewestThread = () => openThread(newestEvent);

  return (
    <Card style={styles.card}>
      <EventHeading event={newestEvent} eventCount={events.length} />
      {isNewestInFull && (
        <>
          <EventTitle
            event={newestEvent}
            accessibilityLabel={t(`events.${verb}`, {
              actor: actor.displayName,
              title: title.name,
            })}
            onPress={openNewestThread}
          />
          {review && <ReviewText review={review} onPress={openNewestThread} />}
          <EventActions event={newestEvent} onComment={openNewestThread} />
        </>
      )}
      {/* The key resets the scroll position when the list recycles this card. */}
      {railEvents.length > 0 && (
        <EventRail key={newestEvent.id} events={railEvents} onPressEvent={openThread} />
      )}
    </Card>
  );
}

/** The event at the top of its thread, with the whole review. Its title opens Title Detail. */
export function ThreadEventCard({ event, onComment }) {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <EventHeading event={event} />
      <EventTitle
        event={event}
        accessibilityLabel={event.title.name}
        onPress={() => navigation.push("TitleDetail", { titleId: event.titleId })}
      />
      {event.review && <ReviewText review={event.review} isExpanded />}
      <EventActions event={event} onComment={onComment} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: spacing.md, paddingTop: 10, overflow: "hidden" },
});
