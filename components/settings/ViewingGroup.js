import { getServiceName } from "@backrow/domain/streamingServices";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../hooks/useAccount";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useSaveUserFields } from "../../hooks/useSaveUserFields";
import { getCountryName } from "../../utils/countries";
import { RowGroup } from "../common/RowGroup";
import { SettingsRow } from "../common/SettingsRow";
import { CountrySheet } from "../preferences/CountrySheet";
import { GenresSheet } from "./GenresSheet";
import { ServicesSheet } from "./ServicesSheet";

const LISTED_NAME_COUNT = 3;

function formatNames(t, names) {
  if (names.length === 0) return t("viewing.none");
  const listedNames = names.slice(0, LISTED_NAME_COUNT).join(", ");
  const otherCount = names.length - LISTED_NAME_COUNT;
  return otherCount > 0 ? t("viewing.truncatedNames", { listedNames, otherCount }) : listedNames;
}

export function ViewingGroup() {
  const { t } = useTranslation("settings");
  const { user } = useAccount();
  const { saveUserFields } = useSaveUserFields();
  const countrySheet = useDisclosure();
  const servicesSheet = useDisclosure();
  const genresSheet = useDisclosure();

  return (
    <>
      <RowGroup title={t("viewing.title")}>
        <SettingsRow
          icon="earth"
          color="success"
          label={t("viewing.country")}
          description={getCountryName(user.country)}
          onPress={countrySheet.open}
        />
        <SettingsRow
          icon="tv"
          label={t("viewing.services")}
          description={formatNames(t, user.services.map(getServiceName))}
          onPress={servicesSheet.open}
        />
        <SettingsRow
          icon="film"
          color="warning"
          label={t("viewing.genres")}
          description={formatNames(t, user.genres)}
          onPress={genresSheet.open}
        />
      </RowGroup>
      <CountrySheet
        isVisible={countrySheet.isVisible}
        onClose={countrySheet.close}
        value={user.country}
        onChange={(country) => saveUserFields({ country })}
      />
      <ServicesSheet isVisible={servicesSheet.isVisible} onClose={servicesSheet.close} />
      <GenresSheet isVisible={genresSheet.isVisible} onClose={genresSheet.close} />
    </>
  );
}
