import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme";
import { getCountryName } from "../../utils/countries";
import { Avatar } from "../common/Avatar";
import { ChipGroup } from "../common/ChipGroup";
import { FeatureCard } from "../common/FeatureCard";
import { Pill } from "../common/Pill";
import { RowGroup } from "../common/RowGroup";
import { SwitchRow } from "../common/SwitchRow";
import { Text } from "../common/Text";

export function FinishStep({ answers, onChange }) {
  const { t } = useTranslation("onboarding", { keyPrefix: "finish" });
  return (
    <>
      <FeatureCard gradient="violet">
        <View style={styles.identity}>
          <Avatar user={answers} size={52} hasRing />
          <View style={styles.names}>
            <Text variant="section" color="onFill" numberOfLines={2}>
              {answers.displayName}
            </Text>
            <Text variant="small" color="onFill">
              @{answers.username.trim().toLowerCase()}
            </Text>
          </View>
        </View>
        <ChipGroup>
          <Pill color="onFill" icon="earth" label={getCountryName(answers.country)} />
          <Pill
            color="onFill"
            icon="film"
            label={t("genreCount", { count: answers.genres.length })}
          />
          <Pill
            color="onFill"
            icon="tv"
            label={t("serviceCount", { count: answers.services.length })}
          />
        </ChipGroup>
      </FeatureCard>
      <RowGroup footer={t("visibilityFooter")}>
        <SwitchRow
          icon={answers.isLibraryPublic ? "people" : "lock-closed"}
          label={t("visibilityLabel")}
          description={t(answers.isLibraryPublic ? "publicDescription" : "privateDescription")}
          value={answers.isLibraryPublic}
          onValueChange={(value) => onChange("isLibraryPublic", value)}
        />
      </RowGroup>
      <RowGroup>
        <SwitchRow
          icon="cloud-upload"
          color="success"
          label={t("importLabel")}
          description={t("importDescription")}
          value={answers.shouldImport}
          onValueChange={(value) => onChange("shouldImport", value)}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  names: { flex: 1 },
});
