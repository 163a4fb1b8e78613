import { showErrorToast } from "../components/common/toast";
import { useUpdateUserMutation } from "../store/accountApi";

/** `saveUserFields(fields)` resolves to whether it saved them, and shows a failure as a toast. */
export function useSaveUserFields() {
  const [updateUser, { isLoading }] = useUpdateUserMutation();

  async function saveUserFields(fields) {
    const { error } = await updateUser(fields);
    if (error) {
      showErrorToast(error);
    }
    return !error;
  }

  return { saveUserFields, isSaving: isLoading };
}
