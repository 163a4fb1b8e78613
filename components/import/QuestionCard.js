import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStyles, spacing } from "../../theme";
import { formatCalendarDate } from "../../utils/format";
import { Card } from "../common/Card";
import { Chip } from "../common/Chip";
import { ChipGroup } from "../common/ChipGroup";
import { OptionRow } from "../common/OptionRow";
import { SectionHeader } from "../common/SectionHeader";
import { Text } from "../common/Text";
import { formatAnswer } from "./questionText";

/** An open question fills a card. One with an answer shrinks to chips that can change it. */
export function QuestionCard({ question, isDisabled, onAnswer }) {
  const { t } = useTranslation("import");
  const styles = useStyles();
  const title = t(`questions.${question.id}.title`);

  function getOptionProps({ value }) {
    return {
      label: formatAnswer(t, question.id, value),
      isDisabled,
      onPress: () => onAnswer(value),
    };
  }

  function getDescription({ example, rowCount }) {
    if (example) {
      return t("questions.dateOrder.example", {
        ...example,
        date: formatCalendarDate(example.date),
      });
    }
    return rowCount && t("rowCount", { count: rowCount });
  }

  if (question.isOpen) {
    return (
      <Card
        accessibilityRole="radiogroup"
        accessibilityLabel={title}
        style={[styles.question, styles.open]}
      >
        <SectionHeader icon="help" color="warning" title={title} />
        {question.options.map((option) => (
          <OptionRow
            key={option.value}
            description={getDescription(option)}
            style={styles.option}
            {...getOptionProps(option)}
          />
        ))}
      </Card>
    );
  }
  return (
    <View accessibilityRole="radiogroup" accessibilityLabel={title} style={styles.question}>
      <Text variant="overline" color="textSecondary">
        {title}
      </Text>
      <ChipGroup>
        {question.options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            isSelected={option.value === question.answer}
            {...getOptionProps(option)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  question: { gap: spacing.sm },
  option: { backgroundColor: colors.inset },
  open: { borderColor: colors.warning },
}));
