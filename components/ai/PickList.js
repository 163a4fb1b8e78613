import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../hooks/useAccount";
import { useDisclosure } from "../../hooks/useDisclosure";
import { useGetAvailabilityQuery } from "../../store/catalogApi";
import { Text } from "../common/Text";
import { AddToListSheet } from "../lists/AddToListSheet";
import { PickCard } from "./PickCard";

export function PickList({ picks }) {
  const { t } = useTranslation("ai");
  const navigation = useNavigation();
  const { user } = useAccount();
  const addSheet = useDisclosure();
  const [selectedTitle, setSelectedTitle] = useState(null);
  const { data: availability } = useGetAvailabilityQuery({
    titleIds: picks.map(({ title }) => title.id),
    country: user.country,
  });

  function openAddSheet(title) {
    setSelectedTitle(title);
    addSheet.open();
  }

  return (
    <>
      {picks.map((pick) => (
        <PickCard
          key={pick.title.id}
          pick={pick}
          services={availability && (availability[pick.title.id]?.services ?? [])}
          onAddToList={() => openAddSheet(pick.title)}
          onOpenDetail={() => navigation.navigate("TitleDetail", { titleId: pick.title.id })}
        />
      ))}
      <Text variant="caption" weight="regular" color="textSecondary" align="center">
        {t("picks.disclaimer")}
      </Text>
      <AddToListSheet
        title={selectedTitle}
        isVisible={addSheet.isVisible}
        onClose={addSheet.close}
      />
    </>
  );
}
