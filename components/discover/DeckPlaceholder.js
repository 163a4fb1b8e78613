import { countFilterCriteria } from "@backrow/domain/deckFilter";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useIsOnline } from "../../hooks/useIsOnline";
import { createStyles, radius, spacing } from "../../theme";
import { EmptyState } from "../common/EmptyState";
import { ErrorState } from "../common/ErrorState";
import { Skeleton } from "../common/Skeleton";

function CardSkeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible accessibilityLabel={t("loading")} aria-busy style={styles.skeleton}>
      <Skeleton width={140} height={26} borderRadius={radius.pill} style={styles.reason} />
      <Skeleton width="70%" height={28} />
      <Skeleton width="45%" height={14} />
      <Skeleton width="80%" height={26} borderRadius={radius.pill} />
    </View>
  );
}

function PlaceholderContent({ deck, onRetry, onOpenFilter }) {
  const { t } = useTranslation("discover");
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const getTexts = (name) => ({ title: t(`${name}.title`), message: t(`${name}.message`) });

  if (!deck.isRestored || (deck.isFetching && isOnline)) {
    return <CardSkeleton />;
  }
  if (!isOnline) {
    return <EmptyState icon="cloud-offline-outline" color="warning" {...getTexts("offline")} />;
  }
  if (deck.error) {
    return <ErrorState error={deck.error} onRetry={onRetry} />;
  }
  if (countFilterCriteria(deck.filter) > 0) {
    return (
      <EmptyState
        icon="options-outline"
        {...getTexts("noMatches")}
        actionLabel={t("noMatches.action")}
        onAction={onOpenFilter}
      />
    );
  }
  return (
    <EmptyState
      icon="checkmark-done"
      color="success"
      {...getTexts("finished")}
      actionLabel={t("finished.action")}
      onAction={() => navigation.navigate("Search")}
    />
  );
}

/** Takes the place of the top card while there is none. */
export function DeckPlaceholder(props) {
  const styles = useStyles();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.card}
      contentContainerStyle={styles.content}
    >
      <PlaceholderContent {...props} />
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  content: { flexGrow: 1 },
  skeleton: { flex: 1, gap: spacing.md, padding: spacing.lg },
  reason: { marginBottom: "auto" },
}));
