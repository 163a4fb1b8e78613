import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import logoImage from "../../assets/logo.png";
import { Text } from "../common/Text";

export function Wordmark() {
  const { t } = useTranslation();
  return (
    <View style={styles.wordmark}>
      <Image source={logoImage} style={styles.logo} />
      <Text variant="display" allowFontScaling={false} style={styles.name}>
        {t("appName")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: "row", alignItems: "center", gap: 10 },
  logo: { width: 42, height: 42 },
  name: { fontSize: 40, lineHeight: 48, letterSpacing: -1.6 },
});
