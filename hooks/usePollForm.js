import { isValidClosingTime, pollFieldsSchema } from "@backrow/domain/polls";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { getPollFields } from "../utils/pollDraft";

const resolveFields = zodResolver(
  pollFieldsSchema.refine(({ closesAt }) => isValidClosingTime(closesAt, Date.now()), {
    path: ["closesAt"],
  }),
);

/** Errors and submitted data have the keys of pollFieldsSchema, not those of the draft. */
function resolveDraft(draft, context, options) {
  return resolveFields(getPollFields(draft, Date.now()), context, options);
}

/** A candidate is `{ title, reason }`, with a null reason when the host chose it. */
export function usePollForm({ initialTitle, initialInvitees }) {
  const { t } = useTranslation("polls");
  const { control, formState, getValues, handleSubmit, setValue, trigger } = useForm({
    resolver: resolveDraft,
    defaultValues: {
      mode: "vote",
      question: t("create.defaultQuestion"),
      invitees: initialInvitees,
      candidates: initialTitle ? [{ title: initialTitle, reason: null }] : [],
      closing: { preset: "oneHour", customTime: null },
    },
  });
  const { errors, isDirty, isSubmitted, isSubmitting } = formState;
  const draft = useWatch({ control });

  function updateDraft(name, value, { shouldDirty = true } = {}) {
    setValue(name, value, { shouldDirty });
    if (isSubmitted) {
      trigger();
    }
  }

  return { control, draft, errors, isDirty, isSubmitting, getValues, handleSubmit, updateDraft };
}
