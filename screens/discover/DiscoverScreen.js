import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { OfflineBar } from "../../components/common/OfflineBar";
import { Screen } from "../../components/common/Screen";
import { CardStack } from "../../components/discover/CardStack";
import { DeckActionBar } from "../../components/discover/DeckActionBar";
import { DeckAd } from "../../components/discover/DeckAd";
import { DeckBackdrop } from "../../components/discover/DeckBackdrop";
import { DeckPlaceholder } from "../../components/discover/DeckPlaceholder";
import { DiscoverHeader } from "../../components/discover/DiscoverHeader";
import { FilterSheet } from "../../components/discover/FilterSheet";
import { UpgradePrompt } from "../../components/pro/UpgradePrompt";
import { UpgradeSheet } from "../../components/pro/UpgradeSheet";
import { useBottomClearance } from "../../hooks/useBottomClearance";
import { useDeck } from "../../hooks/useDeck";
import { useDisclosure } from "../../hooks/useDisclosure";
import { radius, spacing } from "../../theme";

export function DiscoverScreen() {
  const { t } = useTranslation("discover");
  const { deck, isLimitShown, swipeCard, undoSwipe, changeFilter, dismissHint, refreshPool } =
    useDeck();
  const bottomClearance = useBottomClearance();
  const filterSheet = useDisclosure();
  const upgradeSheet = useDisclosure();
  const topCard = isLimitShown ? undefined : deck.queue[0];

  return (
    <Screen
      header={
        <>
          <DeckBackdrop card={topCard} />
          <DiscoverHeader />
        </>
      }
      contentStyle={{ paddingBottom: bottomClearance + spacing.md }}
    >
      <OfflineBar message={t("offline.bar")} style={styles.offlineBar} />
      {!isLimitShown && <DeckAd />}
      <View style={styles.deck}>
        {isLimitShown ? (
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.limitContent}>
            <UpgradePrompt limitName="swipes" style={styles.limitPrompt} />
          </ScrollView>
        ) : (
          <>
            {!topCard && (
              <DeckPlaceholder deck={deck} onRetry={refreshPool} onOpenFilter={filterSheet.open} />
            )}
            <CardStack deck={deck} onSwipe={swipeCard} onDismissHint={dismissHint} />
          </>
        )}
      </View>
      <DeckActionBar
        deck={deck}
        canSwipe={Boolean(topCard)}
        onSwipe={swipeCard}
        onUndo={undoSwipe}
        onOpenFilter={filterSheet.open}
      />
      <FilterSheet
        isVisible={filterSheet.isVisible}
        onClose={filterSheet.close}
        filter={deck.filter}
        onApply={changeFilter}
        onUpgrade={upgradeSheet.open}
      />
      <UpgradeSheet
        limitName="platformFilter"
        isVisible={upgradeSheet.isVisible}
        onClose={upgradeSheet.close}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  offlineBar: { marginBottom: 10 },
  // A dragged card passes over the action bar.
  deck: { flex: 1, zIndex: 1, marginBottom: spacing.md },
  limitContent: { flexGrow: 1 },
  limitPrompt: { flexGrow: 1, borderRadius: radius.sheet },
});
