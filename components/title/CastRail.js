import { AVATAR_COLORS } from "@backrow/domain/users";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Avatar } from "../common/Avatar";
import { ChipGroup } from "../common/ChipGroup";
import { Section } from "../common/Section";
import { Text } from "../common/Text";

export function CastRail({ names }) {
  const { t } = useTranslation("title");
  if (names.length === 0) return null;

  return (
    <Section title={t("cast")}>
      <ChipGroup isScrollable>
        {names.map((displayName, index) => (
          <View key={index} style={styles.member}>
            <Avatar
              user={{ displayName, avatarColor: AVATAR_COLORS[index % AVATAR_COLORS.length] }}
              size={60}
            />
            <Text variant="caption" align="center" numberOfLines={2}>
              {displayName}
            </Text>
          </View>
        ))}
      </ChipGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  member: { width: 86, alignItems: "center", gap: 6 },
});
