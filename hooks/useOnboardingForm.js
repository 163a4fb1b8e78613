import { AVATAR_COLORS, onboardingSchema } from "@backrow/domain/users";
import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { playHaptic } from "../services/haptics";
import { getDeviceCountry, getDeviceTimeZone } from "../services/locale";
import { useCompleteOnboardingMutation } from "../store/accountApi";
import { useSaveOnboardingDraftMutation } from "../store/onboardingApi";
import { useUsernameStatus } from "./useUsernameStatus";

export const ONBOARDING_STEPS = [
  { name: "identity", fieldNames: ["displayName", "username"] },
  { name: "country", fieldNames: ["country"] },
  { name: "genres", fieldNames: ["genres"] },
  { name: "services", fieldNames: ["services"] },
  { name: "finish", fieldNames: ["isLibraryPublic"] },
];

function getDefaultAnswers() {
  return {
    displayName: "",
    username: "",
    avatarColor: AVATAR_COLORS[0],
    country: getDeviceCountry(),
    genres: [],
    services: [],
    isLibraryPublic: true,
    shouldImport: false,
  };
}

function getStepSchema({ fieldNames }) {
  return onboardingSchema.pick(Object.fromEntries(fieldNames.map((name) => [name, true])));
}

/** Holds the answers and the current step, and stores both as a draft after each change. */
export function useOnboardingForm({ draft, onImportChoice }) {
  const [stepIndex, setStepIndex] = useState(draft.stepIndex);
  const [saveDraft] = useSaveOnboardingDraftMutation({ selectFromResult: () => ({}) });
  const [completeOnboarding, request] = useCompleteOnboardingMutation();
  const step = ONBOARDING_STEPS[stepIndex];
  const form = useForm({
    resolver: zodResolver(getStepSchema(step)),
    defaultValues: { ...getDefaultAnswers(), ...draft.answers },
  });
  const answers = useWatch({ control: form.control });
  const usernameStatus = useUsernameStatus(answers.username);

  useEffect(() => {
    saveDraft({ stepIndex, answers });
  }, [saveDraft, stepIndex, answers]);

  async function createAccount() {
    const { shouldImport, ...input } = form.getValues();
    onImportChoice(shouldImport);
    const { error } = await completeOnboarding({ ...input, timeZone: getDeviceTimeZone() });
    playHaptic(error ? "error" : "success");
    if (error?.code === "username-taken") {
      setStepIndex(0);
    }
  }

  const isRefusedUsername =
    request.error?.code === "username-taken" && request.originalArgs.username === answers.username;
  const isUsernameTaken = isRefusedUsername || usernameStatus === "taken";

  async function advanceStep() {
    if (isUsernameTaken) {
      setStepIndex(0);
    } else if (stepIndex < ONBOARDING_STEPS.length - 1) {
      setStepIndex(stepIndex + 1);
    } else {
      await createAccount();
    }
  }

  return {
    form,
    answers,
    stepIndex,
    stepName: step.name,
    usernameStatus: isUsernameTaken ? "taken" : usernameStatus,
    requestError: request.error?.code === "username-taken" ? undefined : request.error,
    // After success the screen stays until the account's documents arrive.
    isSubmitting: request.isLoading || request.isSuccess,
    submitStep: form.handleSubmit(advanceStep),
    goToPreviousStep: () => setStepIndex(stepIndex - 1),
  };
}
