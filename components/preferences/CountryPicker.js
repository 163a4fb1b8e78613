import { useTranslation } from "react-i18next";
import { useDisclosure } from "../../hooks/useDisclosure";
import { getCountryName } from "../../utils/countries";
import { SelectField } from "../common/SelectField";
import { CountryFlag } from "./CountryFlag";
import { CountrySheet } from "./CountrySheet";

export function CountryPicker({ value, onChange }) {
  const { t } = useTranslation("onboarding");
  const sheet = useDisclosure();
  return (
    <>
      <SelectField
        label={t("country.label")}
        valueText={getCountryName(value)}
        leading={<CountryFlag code={value} />}
        onPress={sheet.open}
      />
      <CountrySheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
