import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { showToast } from "../components/common/toast";
import { getSignInMethod } from "../services/auth";
import { deleteAccount, deletionErrorDismissed, selectDeletion } from "../store/deletionSlice";
import { useServices } from "./useServices";

/** Returns the re-authentication form and the state of the deletion that submitting it starts. */
export function useAccountDeletion() {
  const { t } = useTranslation("settings");
  const dispatch = useDispatch();
  const { firebase, signInProviders } = useServices();
  const { isRunning, error } = useSelector(selectDeletion);
  const { control, handleSubmit, reset, setError } = useForm({ defaultValues: { password: "" } });
  const signInMethod = getSignInMethod(firebase, signInProviders);

  async function startDeletion({ password }) {
    if (signInMethod === "password" && password === "") {
      setError("password", { message: t("deletion.passwordRequired") });
      return;
    }
    const result = await dispatch(deleteAccount({ password }));
    if (deleteAccount.fulfilled.match(result)) {
      showToast({ status: "success", message: t("deletion.done") });
    }
  }

  function resetForm() {
    reset();
    dispatch(deletionErrorDismissed());
  }

  return {
    control,
    signInMethod,
    isRunning,
    error,
    submitForm: handleSubmit(startDeletion),
    resetForm,
  };
}
