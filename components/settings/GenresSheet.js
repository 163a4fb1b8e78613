import { favoriteGenresSchema } from "@backrow/domain/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../hooks/useAccount";
import { useLibraryActions } from "../../hooks/useLibraryActions";
import { useSaveUserFields } from "../../hooks/useSaveUserFields";
import { Button } from "../common/Button";
import { RowGroup } from "../common/RowGroup";
import { Sheet } from "../common/Sheet";
import { SwitchRow } from "../common/SwitchRow";
import { showErrorToast } from "../common/toast";
import { GenrePicker } from "../preferences/GenrePicker";

export function GenresSheet({ isVisible, onClose }) {
  const { t } = useTranslation("settings");
  const { user } = useAccount();
  const { resetTaste } = useLibraryActions();
  const { saveUserFields, isSaving } = useSaveUserFields();
  const [editedGenres, setEditedGenres] = useState(null);
  const [shouldResetTaste, setShouldResetTaste] = useState(false);
  const genres = editedGenres ?? user.genres;

  async function saveGenres() {
    if (await saveUserFields({ genres })) {
      if (shouldResetTaste) {
        resetTaste().catch(showErrorToast);
      }
      onClose();
    }
  }

  function discardEdits() {
    setEditedGenres(null);
    setShouldResetTaste(false);
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onClosed={discardEdits}
      icon="film"
      color="warning"
      title={t("viewing.genres")}
      subtitle={t("viewing.genresHint")}
      footer={
        <Button
          label={t("common:save")}
          isDisabled={!favoriteGenresSchema.safeParse(genres).success}
          isLoading={isSaving}
          onPress={saveGenres}
        />
      }
    >
      <RowGroup>
        <SwitchRow
          label={t("viewing.resetTaste")}
          description={t("viewing.resetTasteHint")}
          value={shouldResetTaste}
          onValueChange={setShouldResetTaste}
        />
      </RowGroup>
      <GenrePicker value={genres} onChange={setEditedGenres} />
    </Sheet>
  );
}
