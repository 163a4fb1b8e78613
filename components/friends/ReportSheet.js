import { REPORT_REASONS } from "@backrow/domain/social";
import { without } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSendReportMutation } from "../../store/moderationApi";
import { spacing } from "../../theme";
import { Button } from "../common/Button";
import { OptionRow } from "../common/OptionRow";
import { Sheet } from "../common/Sheet";
import { showErrorToast, showToast } from "../common/toast";

const REASON_ICONS = {
  spam: "megaphone",
  harassment: "hand-left",
  inappropriate: "warning",
  spoiler: "eye-off",
  other: "ellipsis-horizontal",
};

/** target is `{ type, id, userId }`, where type is "user", "review", "comment" or "list". */
export function ReportSheet({ target, isVisible, onClose }) {
  const { t } = useTranslation("friends");
  const [selectedReason, setSelectedReason] = useState(null);
  const [sendReport, { isLoading }] = useSendReportMutation();
  const reasons = target.type === "user" ? without(REPORT_REASONS, "spoiler") : REPORT_REASONS;

  function handleSent() {
    onClose();
    showToast({ message: t("report.sent") });
  }

  function handleSend() {
    sendReport({ target, reason: selectedReason }).unwrap().then(handleSent, showErrorToast);
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onClosed={() => setSelectedReason(null)}
      icon="flag"
      color="warning"
      title={t(`report.titles.${target.type}`)}
      subtitle={t("report.subtitle")}
      footer={
        <Button
          label={t("report.send")}
          isDisabled={!selectedReason}
          isLoading={isLoading}
          onPress={handleSend}
        />
      }
    >
      <View accessibilityRole="radiogroup" style={styles.reasons}>
        {reasons.map((reason) => (
          <OptionRow
            key={reason}
            icon={REASON_ICONS[reason]}
            label={t(`report.reasons.${reason}`)}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reasons: { gap: spacing.sm },
});
