import { MAX_REVIEW_LENGTH } from "@backrow/domain/reviews";
import { Controller, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStyles, spacing } from "../../theme";
import { formatTitleMeta } from "../../utils/format";
import { Card } from "../common/Card";
import { FormField } from "../common/FormField";
import { FormScrollView } from "../common/FormScrollView";
import { OfflineBar } from "../common/OfflineBar";
import { Poster } from "../common/Poster";
import { RowGroup } from "../common/RowGroup";
import { SwitchRow } from "../common/SwitchRow";
import { Text } from "../common/Text";
import { WatchDateField } from "../title/WatchDateField";
import { RatingField } from "./RatingField";

function SwitchField({ control, name, ...rowProps }) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field }) => (
        <SwitchRow value={field.value} onValueChange={field.onChange} {...rowProps} />
      )}
    />
  );
}

export function ReviewFields({ control, title, isWatched }) {
  const { t } = useTranslation("title");
  const styles = useStyles();
  const shouldLog = useWatch({ control, name: "shouldLog" });
  const hasText = useWatch({ control, name: "text" }) !== "";

  return (
    <FormScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.content}>
      <OfflineBar message={t("offline")} />
      <Card style={styles.card}>
        <View style={styles.title}>
          <Poster title={title} width={44} />
          <View style={styles.titleTexts}>
            <Text variant="section" numberOfLines={2}>
              {title.name}
            </Text>
            <Text variant="small" color="textSecondary">
              {formatTitleMeta(title)}
            </Text>
          </View>
        </View>
        <RatingField control={control} />
      </Card>
      <FormField
        control={control}
        name="text"
        label={t("review.text")}
        placeholder={t("review.placeholder")}
        errorMessage={t("review.tooLong", { count: MAX_REVIEW_LENGTH })}
        maxLength={MAX_REVIEW_LENGTH}
        multiline
        hasCounter
      />
      <RowGroup>
        {hasText && (
          <SwitchField
            control={control}
            name="hasSpoiler"
            icon="eye-off"
            color="warning"
            label={t("review.spoiler")}
            description={t("review.spoilerDescription")}
          />
        )}
        <SwitchField
          control={control}
          name="shouldLog"
          icon={isWatched ? "repeat" : "eye"}
          color="success"
          label={t(isWatched ? "review.logRewatch" : "review.markWatched")}
          description={t("review.logDescription")}
        />
        {shouldLog && (
          <Controller
            control={control}
            name="watchedAt"
            render={({ field }) => (
              <WatchDateField value={field.value} onChange={field.onChange} style={styles.date} />
            )}
          />
        )}
      </RowGroup>
    </FormScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { gap: spacing.lg, padding: spacing.gutter, paddingTop: 0 },
  card: { gap: spacing.sm, padding: spacing.md },
  title: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  titleTexts: { flex: 1, gap: 2 },
  date: { padding: 14 },
}));
