import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useDeferredAction } from "../../hooks/useDeferredAction";
import { useDisclosure } from "../../hooks/useDisclosure";
import { playHaptic } from "../../services/haptics";
import { durations, spacing } from "../../theme";
import { formatTitleMeta } from "../../utils/format";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { Poster } from "../common/Poster";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { showErrorToast } from "../common/toast";

/** Steps through a shuffled order, so "Pick again" repeats no title before it has shown the others. */
export function RandomPickButton({ getShuffledTitles, isDisabled }) {
  const { t } = useTranslation("lists");
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const { closeThenRun, onClosed } = useDeferredAction(sheet.close);
  const [[title, ...nextTitles], setTitles] = useState([]);
  useAnnouncement(title?.name);

  async function openSheet() {
    setTitles(await getShuffledTitles());
    playHaptic("success");
    sheet.open();
  }

  function pickAgain() {
    playHaptic("selection");
    setTitles([...nextTitles, title]);
  }

  function openTitle() {
    closeThenRun(() => navigation.push("TitleDetail", { titleId: title.id }));
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="dice"
        label={t("random.open")}
        isDisabled={isDisabled}
        onPress={() => openSheet().catch(showErrorToast)}
      />
      <Sheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        onClosed={onClosed}
        icon="dice"
        title={t("random.title")}
        footer={
          <ButtonRow>
            <Button
              variant="secondary"
              icon="shuffle"
              label={t("random.again")}
              isDisabled={nextTitles.length === 0}
              onPress={pickAgain}
            />
            <Button label={t("detail.viewDetails")} onPress={openTitle} />
          </ButtonRow>
        }
      >
        {title && (
          <Animated.View
            key={title.id}
            entering={FadeInDown.duration(durations.sheet)}
            aria-live="polite"
            style={styles.pick}
          >
            <Poster title={title} width={168} style={styles.poster} />
            <Text accessibilityRole="header" variant="heading" align="center">
              {title.name}
            </Text>
            <Text color="textSecondary" align="center">
              {formatTitleMeta(title)}
            </Text>
          </Animated.View>
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  pick: { alignItems: "center", gap: spacing.xs },
  poster: { marginBottom: spacing.md },
});
