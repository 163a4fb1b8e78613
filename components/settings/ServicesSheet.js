import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "../../hooks/useAccount";
import { useSaveUserFields } from "../../hooks/useSaveUserFields";
import { Button } from "../common/Button";
import { Sheet } from "../common/Sheet";
import { ServicePicker } from "../preferences/ServicePicker";

export function ServicesSheet({ isVisible, onClose }) {
  const { t } = useTranslation("settings");
  const { user } = useAccount();
  const { saveUserFields, isSaving } = useSaveUserFields();
  const [editedServices, setEditedServices] = useState(null);
  const services = editedServices ?? user.services;

  async function saveServices() {
    if (await saveUserFields({ services })) {
      onClose();
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onClosed={() => setEditedServices(null)}
      icon="tv"
      title={t("viewing.services")}
      subtitle={t("viewing.servicesHint")}
      footer={<Button label={t("common:save")} isLoading={isSaving} onPress={saveServices} />}
    >
      <ServicePicker value={services} onChange={setEditedServices} />
    </Sheet>
  );
}
