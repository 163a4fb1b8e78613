import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ACTION_STYLES, spacing } from "../../theme";
import { Pill } from "../common/Pill";
import { Byline } from "./Byline";

const VERB_STYLES = {
  watched: ACTION_STYLES.watched,
  saved: ACTION_STYLES.watchlist,
  favorited: ACTION_STYLES.favorite,
  reviewed: { icon: "star", color: "rating" },
};

/** The actor, time and verb of an event, or of a run of eventCount events that starts with it. */
export function EventHeading({ event: { actor, at, verb }, eventCount = 1 }) {
  const { t } = useTranslation("feed");
  const { icon, color } = VERB_STYLES[verb];
  return (
    <View style={styles.heading}>
      <Byline user={actor} at={at} />
      <Pill
        icon={icon}
        color={color}
        label={t(`verbs.${verb}`, { count: eventCount })}
        style={styles.verb}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  verb: { maxWidth: "60%" },
});
