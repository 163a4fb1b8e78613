/** Returns the label of one option of a question. */
export function formatAnswer(t, questionId, value) {
  if (questionId === "profile") {
    return value || t("questions.profile.unnamed");
  }
  return t(`questions.${questionId}.${value}`);
}
