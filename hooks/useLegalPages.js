import { openURL } from "expo-linking";
import { showErrorToast } from "../components/common/toast";
import { useServices } from "./useServices";

/** `openPage(pageName)` opens the operator's "terms", "privacy" or "support" page. */
export function useLegalPages() {
  const { legalUrls } = useServices();
  return { openPage: (pageName) => openURL(legalUrls[pageName]).catch(showErrorToast) };
}
