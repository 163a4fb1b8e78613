import { MAX_COMMENT_LENGTH, commentSchema } from "@backrow/domain/social";
import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useAddCommentMutation } from "../../store/feedApi";
import { MAX_FONT_SCALE, createStyles, fonts, radius, spacing, useTheme } from "../../theme";
import { getErrorMessage } from "../../translations/errorMessage";
import { DiscardSheet } from "../common/DiscardSheet";
import { IconButton } from "../common/IconButton";
import { Notice } from "../common/Notice";
import { Text } from "../common/Text";

/** The counter appears when this many characters remain. */
const COUNTER_THRESHOLD = 50;

/** Keeps the text until the server has accepted it. */
export function CommentComposer({ inputRef, activityId, onPosted }) {
  const { t } = useTranslation("feed");
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [addComment, { error }] = useAddCommentMutation();
  const {
    control,
    getValues,
    handleSubmit,
    reset,
    formState: { isValid, isSubmitting },
  } = useForm({
    resolver: zodResolver(commentSchema),
    defaultValues: { text: "" },
    mode: "onChange",
  });
  const { value: text, onChange } = useController({ control, name: "text" }).field;
  const discardGuard = useDiscardGuard(text.trim() !== "");
  const remainingCount = MAX_COMMENT_LENGTH - text.length;

  async function postComment(fields) {
    const result = await addComment({ activityId, ...fields });
    if (!result.error) {
      // What was typed while the request ran stays in the field.
      reset({ text: getValues("text").replace(fields.text, "").trimStart() });
      onPosted();
    }
  }

  return (
    <>
      {error && (
        <Notice status="error" title={t("thread.notPosted")} message={getErrorMessage(error)} />
      )}
      <View style={styles.pill}>
        <TextInput
          ref={inputRef}
          accessibilityLabel={t("thread.placeholder")}
          placeholder={t("thread.placeholder")}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.accent}
          keyboardAppearance={isDark ? "dark" : "light"}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          maxLength={MAX_COMMENT_LENGTH}
          multiline
          value={text}
          onChangeText={onChange}
          style={styles.input}
        />
        <IconButton
          variant="filled"
          icon="arrow-up"
          label={t("thread.post")}
          isDisabled={!isValid || isSubmitting}
          onPress={handleSubmit(postComment)}
          style={styles.postButton}
        />
      </View>
      {remainingCount <= COUNTER_THRESHOLD && (
        <Text variant="caption" color="warning" align="right">
          {t("thread.remaining", { count: remainingCount })}
        </Text>
      )}
      <DiscardSheet {...discardGuard.sheetProps} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: 25,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.field,
  },
  input: {
    flex: 1,
    maxHeight: 120,
    paddingHorizontal: 0,
    paddingTop: 10,
    paddingBottom: 10,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  postButton: { alignSelf: "flex-end", borderRadius: radius.pill },
}));
