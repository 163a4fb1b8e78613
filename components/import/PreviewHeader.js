import { useTranslation } from "react-i18next";
import { useAnswerImportMutation } from "../../store/importApi";
import { Notice } from "../common/Notice";
import { showErrorToast } from "../common/toast";
import { QuestionCard } from "./QuestionCard";
import { TotalsCard } from "./TotalsCard";

const MAX_NAME_COUNT = 5;

export function PreviewHeader({ job }) {
  const { t } = useTranslation("import", { keyPrefix: "preview" });
  const [answerImport, { isLoading }] = useAnswerImportMutation();

  function answerQuestion(questionId, answer) {
    answerImport({ jobId: job.id, questionId, answer }).unwrap().catch(showErrorToast);
  }

  function renderIgnoredNames(messageKey, allNames) {
    const names = allNames.slice(0, MAX_NAME_COUNT).join(", ");
    const count = allNames.length - MAX_NAME_COUNT;
    const message = t(messageKey, { names: count > 0 ? t("moreNames", { names, count }) : names });
    return allNames.length > 0 && <Notice message={message} />;
  }

  return (
    <>
      <TotalsCard job={job} counts={job.planned} icon="document-text" subtitle={t("subtitle")} />
      {job.questions.map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          isDisabled={isLoading || job.state === "matching"}
          onAnswer={(answer) => answerQuestion(question.id, answer)}
        />
      ))}
      {renderIgnoredNames("ignoredColumns", job.ignoredColumns)}
      {renderIgnoredNames("ignoredFiles", job.ignoredFileNames)}
    </>
  );
}
