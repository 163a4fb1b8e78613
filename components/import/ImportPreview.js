import { getOpenQuestions } from "@backrow/domain/imports";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useConfirmImportMutation } from "../../store/importApi";
import { Button } from "../common/Button";
import { DiscardSheet } from "../common/DiscardSheet";
import { Header } from "../common/Header";
import { IconButton } from "../common/IconButton";
import { OfflineBar } from "../common/OfflineBar";
import { Screen } from "../common/Screen";
import { Text } from "../common/Text";
import { showErrorToast } from "../common/toast";
import { ConfirmImportSheet } from "./ConfirmImportSheet";
import { CorrectionSheet } from "./CorrectionSheet";
import { GroupList } from "./GroupList";
import { PreviewHeader } from "./PreviewHeader";
import { RemoveImportSheet } from "./RemoveImportSheet";

/** Returns the translation key of the reason why the job cannot be confirmed, or null. */
function findBlockerKey(job, corrections) {
  if (getOpenQuestions(job).length > 0) {
    return "preview.answerFirst";
  }
  const hasTitles =
    job.matched + job.sections.waiting.rowCount > 0 || Object.values(corrections).some(Boolean);
  return hasTitles ? null : "preview.nothingMatched";
}

export function ImportPreview({ job }) {
  const { t } = useTranslation("import");
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [confirmImport, { isLoading }] = useConfirmImportMutation();
  const [corrections, setCorrections] = useState({});
  const [selectedGroup, setSelectedGroup] = useState(null);
  const correctionSheet = useDisclosure();
  const confirmSheet = useDisclosure();
  const removeSheet = useDisclosure();
  const discardGuard = useDiscardGuard(Object.keys(corrections).length > 0 && !isLoading);
  const blockerKey = findBlockerKey(job, corrections);

  function openGroup(group) {
    setSelectedGroup(group);
    correctionSheet.open();
  }

  function confirmWithCorrections(options) {
    const correctionList = Object.entries(corrections).map(([groupId, title]) => ({
      groupId,
      titleId: title?.id ?? null,
    }));
    confirmImport({ jobId: job.id, corrections: correctionList, ...options })
      .unwrap()
      .catch(showErrorToast);
  }

  function leaveScreen() {
    discardGuard.allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      hasGutter={false}
      header={
        <>
          <Header
            hasBackButton
            title={t("preview.title")}
            subtitle={job.fileName}
            actions={
              <IconButton
                icon="trash-outline"
                label={t("discard.action")}
                onPress={removeSheet.open}
              />
            }
          />
          <OfflineBar hasGutter message={t("offline")} />
        </>
      }
      footer={
        <>
          {blockerKey && (
            <Text variant="small" color="textSecondary" align="center">
              {t(blockerKey)}
            </Text>
          )}
          <Button
            label={t("common:continue")}
            isLoading={isLoading || job.state === "matching"}
            isDisabled={!isOnline || blockerKey !== null}
            onPress={confirmSheet.open}
          />
        </>
      }
    >
      <GroupList
        job={job}
        header={<PreviewHeader job={job} />}
        corrections={corrections}
        onPressGroup={openGroup}
      />
      {selectedGroup && (
        <CorrectionSheet
          group={selectedGroup}
          correctedTitle={corrections[selectedGroup.id]}
          isVisible={correctionSheet.isVisible}
          onClose={correctionSheet.close}
          onCorrect={(title) => setCorrections({ ...corrections, [selectedGroup.id]: title })}
        />
      )}
      <ConfirmImportSheet
        job={job}
        isVisible={confirmSheet.isVisible}
        onClose={confirmSheet.close}
        onConfirm={confirmWithCorrections}
      />
      <RemoveImportSheet
        jobId={job.id}
        action="discard"
        isVisible={removeSheet.isVisible}
        onClose={removeSheet.close}
        onRemoving={leaveScreen}
      />
      <DiscardSheet {...discardGuard.sheetProps} />
    </Screen>
  );
}
