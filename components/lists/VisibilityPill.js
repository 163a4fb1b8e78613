import { useTranslation } from "react-i18next";
import { Pill } from "../common/Pill";
import { VISIBILITY_STYLES } from "./listStyles";

export function VisibilityPill({ visibility }) {
  const { t } = useTranslation("lists");
  return <Pill label={t(`visibility.${visibility}.label`)} {...VISIBILITY_STYLES[visibility]} />;
}
