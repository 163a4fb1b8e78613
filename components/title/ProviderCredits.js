import { getProviderId, getProviderName } from "@backrow/domain/providers";
import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";
import { Icon } from "../common/Icon";
import { RowGroup } from "../common/RowGroup";
import { SettingsRow } from "../common/SettingsRow";
import { showErrorToast } from "../common/toast";

const PROVIDERS = {
  omdb: { icon: "film-outline", url: "https://www.omdbapi.com" },
  tvm: { icon: "tv-outline", url: "https://www.tvmaze.com" },
};

function getCreditUrl(providerName, titleId) {
  const { url } = PROVIDERS[providerName];
  return providerName === "tvm" && titleId ? `${url}/shows/${getProviderId(titleId)}` : url;
}

/** The attribution that the licences require: titleId's provider, or both without a titleId. */
export function ProviderCredits({ titleId }) {
  const { t } = useTranslation("search");
  const providerNames = titleId ? [getProviderName(titleId)] : Object.keys(PROVIDERS);

  return (
    <RowGroup title={titleId ? undefined : t("credits.title")}>
      {providerNames.map((providerName) => (
        <SettingsRow
          key={providerName}
          accessibilityRole="link"
          icon={PROVIDERS[providerName].icon}
          color="textSecondary"
          label={t(`credits.${providerName}.label`)}
          description={t(`credits.${providerName}.license`)}
          trailing={<Icon name="open-outline" size={17} color="textSecondary" />}
          onPress={() => openURL(getCreditUrl(providerName, titleId)).catch(showErrorToast)}
        />
      ))}
    </RowGroup>
  );
}
