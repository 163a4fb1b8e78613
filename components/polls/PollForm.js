import { MAX_QUESTION_LENGTH } from "@backrow/domain/polls";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useIsOnline } from "../../hooks/useIsOnline";
import { usePollForm } from "../../hooks/usePollForm";
import { usePollSuggestions } from "../../hooks/usePollSuggestions";
import { usePushPermissionRequest } from "../../hooks/usePushPermissionRequest";
import { useServices } from "../../hooks/useServices";
import { playHaptic } from "../../services/haptics";
import { useCreatePollMutation } from "../../store/pollsApi";
import { POLL_MODE_STYLES } from "../../theme/polls";
import { Button } from "../common/Button";
import { DiscardSheet } from "../common/DiscardSheet";
import { FeatureCard } from "../common/FeatureCard";
import { FormField } from "../common/FormField";
import { OfflineBar } from "../common/OfflineBar";
import { Screen } from "../common/Screen";
import { showErrorToast, showToast } from "../common/toast";
import { UpgradeSheet } from "../pro/UpgradeSheet";
import { CandidatesField } from "./CandidatesField";
import { ClosingTimeField } from "./ClosingTimeField";
import { InviteesField } from "./InviteesField";
import { PollModeField } from "./PollModeField";

export function PollForm({ header, initialTitle, initialInvitees }) {
  const { t } = useTranslation("polls");
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const requestPushPermission = usePushPermissionRequest();
  // Every attempt sends the same id, so a retry cannot create a second poll.
  const [pollId] = useState(useServices().createId);
  const form = usePollForm({ initialTitle, initialInvitees });
  const { draft, errors, updateDraft } = form;
  const [createPoll] = useCreatePollMutation();
  const { sheetProps, allowLeaving } = useDiscardGuard(form.isDirty);
  const inviteeSheet = useDisclosure();
  const upgradeSheet = useDisclosure();
  const { isSuggesting, handleSuggest, handleInviteePickerClosed } = usePollSuggestions(
    form,
    inviteeSheet.open,
  );

  async function sendPoll(fields) {
    const { error } = await createPoll({ ...fields, pollId });
    if (error?.code === "polls-limit") {
      upgradeSheet.open();
    } else if (error) {
      showErrorToast(error);
    } else {
      playHaptic("success");
      allowLeaving();
      navigation.replace("PollDetail", { pollId });
      showToast({ message: t("create.sent", { count: fields.inviteeIds.length }) });
      requestPushPermission();
    }
  }

  // The invalid field may be scrolled out of view.
  function handleInvalid() {
    playHaptic("error");
    showToast({ status: "warning", message: t("create.incomplete") });
  }

  return (
    <Screen
      isScrollable
      style={form.isSubmitting && styles.submitting}
      header={header}
      footer={
        <>
          <OfflineBar message={t("offline")} />
          <Button
            icon="paper-plane"
            label={t("create.send")}
            isLoading={form.isSubmitting}
            isDisabled={!isOnline || isSuggesting}
            onPress={form.handleSubmit(sendPoll, handleInvalid)}
          />
        </>
      }
    >
      <PollModeField value={draft.mode} onChange={(mode) => updateDraft("mode", mode)} />
      <FormField
        control={form.control}
        name="question"
        label={t("create.question")}
        errorMessage={t("create.questionError")}
        maxLength={MAX_QUESTION_LENGTH}
        returnKeyType="done"
        selectTextOnFocus
      />
      <InviteesField
        invitees={draft.invitees}
        onChange={(invitees) => updateDraft("invitees", invitees)}
        hasError={Boolean(errors.inviteeIds)}
        sheet={inviteeSheet}
        onSheetClosed={handleInviteePickerClosed}
      />
      {draft.mode === "vote" ? (
        <CandidatesField
          candidates={draft.candidates}
          onChange={(candidates) => updateDraft("candidates", candidates)}
          hasError={Boolean(errors.candidateTitleIds)}
          isSuggesting={isSuggesting}
          onSuggest={handleSuggest}
        />
      ) : (
        <FeatureCard
          gradient={POLL_MODE_STYLES.game.gradient}
          icon="trophy"
          title={t("create.gameTitle")}
          subtitle={t("create.gameMessage")}
        />
      )}
      <ClosingTimeField
        closing={draft.closing}
        onChange={(closing) => updateDraft("closing", closing)}
        hasError={Boolean(errors.closesAt)}
      />
      <UpgradeSheet
        limitName="polls"
        isVisible={upgradeSheet.isVisible}
        onClose={upgradeSheet.close}
      />
      <DiscardSheet {...sheetProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The response can open UpgradeSheet, which iOS does not present while another sheet is open.
  submitting: { pointerEvents: "none" },
});
