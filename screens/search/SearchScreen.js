import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Header } from "../../components/common/Header";
import { Screen } from "../../components/common/Screen";
import { TitleSearch } from "../../components/search/TitleSearch";

export function SearchScreen({ navigation }) {
  const { t } = useTranslation("search");

  function openTitle(title) {
    Keyboard.dismiss();
    navigation.navigate("TitleDetail", { titleId: title.id });
  }

  return (
    <Screen header={<Header hasBackButton title={t("common:search")} />} hasGutter={false}>
      <TitleSearch autoFocus onPressTitle={openTitle} />
    </Screen>
  );
}
