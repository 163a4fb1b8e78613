import { CountryList } from "../preferences/CountryList";
import { GenrePicker } from "../preferences/GenrePicker";
import { ServicePicker } from "../preferences/ServicePicker";
import { FinishStep } from "./FinishStep";
import { IdentityStep } from "./IdentityStep";

/** Takes the result of useOnboardingForm. */
export function StepContent({ form, answers, stepName, usernameStatus, submitStep }) {
  function setAnswer(fieldName, value) {
    form.setValue(fieldName, value);
    form.clearErrors(fieldName);
  }

  switch (stepName) {
    case "identity":
      return (
        <IdentityStep
          form={form}
          answers={answers}
          usernameStatus={usernameStatus}
          onSubmit={submitStep}
        />
      );
    case "country":
      return (
        <CountryList value={answers.country} onChange={(code) => setAnswer("country", code)} />
      );
    case "genres":
      return (
        <GenrePicker value={answers.genres} onChange={(genres) => setAnswer("genres", genres)} />
      );
    case "services":
      return (
        <ServicePicker value={answers.services} onChange={(ids) => setAnswer("services", ids)} />
      );
    default:
      return <FinishStep answers={answers} onChange={setAnswer} />;
  }
}
