import { partition } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { useAnswerImportMutation } from "../../store/importApi";
import { showErrorToast } from "../common/toast";
import { FileOptions } from "./FileOptions";
import { QuestionCard } from "./QuestionCard";
import { TotalsCard } from "./TotalsCard";

export function PreviewHeader({ job }) {
  const { t } = useTranslation("import", { keyPrefix: "preview" });
  const [answerImport, { isLoading }] = useAnswerImportMutation();
  const [openQuestions, answeredQuestions] = partition(job.questions, ({ isOpen }) => isOpen);

  function answerQuestion(questionId, answer) {
    answerImport({ jobId: job.id, questionId, answer }).unwrap().catch(showErrorToast);
  }

  function renderQuestion(question) {
    return (
      <QuestionCard
        key={question.id}
        question={question}
        isDisabled={isLoading || job.state === "matching"}
        onAnswer={(answer) => answerQuestion(question.id, answer)}
      />
    );
  }

  return (
    <>
      <TotalsCard job={job} counts={job.planned} icon="document-text" subtitle={t("subtitle")} />
      {openQuestions.map(renderQuestion)}
      <FileOptions job={job} questions={answeredQuestions} renderQuestion={renderQuestion} />
    </>
  );
}
