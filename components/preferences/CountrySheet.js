import { useTranslation } from "react-i18next";
import { Sheet } from "../common/Sheet";
import { CountryList } from "./CountryList";

export function CountrySheet({ isVisible, onClose, value, onChange }) {
  const { t } = useTranslation("onboarding");

  function selectCountry(code) {
    onChange(code);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      icon="earth"
      title={t("country.title")}
      isScrollable={false}
      isFullHeight
      hasGutter={false}
    >
      <CountryList value={value} onChange={selectCountry} />
    </Sheet>
  );
}
