import { MAX_CANDIDATE_COUNT, MAX_EXCLUDED_TITLE_COUNT } from "@backrow/domain/polls";
import { uniqBy } from "es-toolkit";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { showErrorToast, showToast } from "../components/common/toast";
import { playHaptic } from "../services/haptics";
import { useSuggestPollTitlesMutation } from "../store/pollsApi";

const SHORTLIST_SIZE = 4;

/**
 * Suggestions replace the form's earlier ones and keep what the host chose. A form that opens with
 * invitees gets them at once. Without invitees, `handleSuggest` calls openInviteePicker, and
 * `handleInviteePickerClosed` resumes it.
 */
export function usePollSuggestions({ getValues, updateDraft }, openInviteePicker) {
  const { t } = useTranslation("polls");
  const [requestSuggestions, { isLoading }] = useSuggestPollTitlesMutation();
  const suggestedTitleIdsRef = useRef([]);
  const isDeferredRef = useRef(false);

  function hasInvitees() {
    return getValues("invitees").length > 0;
  }

  function getChosenCandidates() {
    return getValues("candidates").filter((candidate) => candidate.reason === null);
  }

  async function suggestTitles() {
    const chosenTitleIds = getChosenCandidates().map(({ title }) => title.id);
    const knownTitleIds = [...suggestedTitleIdsRef.current, ...chosenTitleIds];
    const { data, error } = await requestSuggestions({
      inviteeIds: getValues("invitees").map((user) => user.id),
      excludedTitleIds: knownTitleIds.slice(-MAX_EXCLUDED_TITLE_COUNT),
      count: Math.max(1, SHORTLIST_SIZE - chosenTitleIds.length),
    });
    if (error) {
      showErrorToast(error);
    } else if (data.suggestions.length === 0) {
      showToast({ status: "info", message: t("suggest.none") });
    } else {
      playHaptic("success");
      suggestedTitleIdsRef.current.push(...data.suggestions.map(({ title }) => title.id));
      // The host can add titles while the request runs.
      const candidates = [...getChosenCandidates(), ...data.suggestions];
      const distinctCandidates = uniqBy(candidates, ({ title }) => title.id);
      updateDraft("candidates", distinctCandidates.slice(0, MAX_CANDIDATE_COUNT), {
        shouldDirty: false,
      });
    }
  }

  function handleSuggest() {
    if (hasInvitees()) {
      suggestTitles();
    } else {
      isDeferredRef.current = true;
      openInviteePicker();
    }
  }

  function handleInviteePickerClosed() {
    if (isDeferredRef.current && hasInvitees()) suggestTitles();
    isDeferredRef.current = false;
  }

  const suggestForInitialGroup = useEffectEvent(() => {
    if (hasInvitees()) suggestTitles();
  });
  useEffect(() => suggestForInitialGroup(), []);

  return { isSuggesting: isLoading, handleSuggest, handleInviteePickerClosed };
}
