import { useTranslation } from "react-i18next";
import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

export function ConfirmSheet({
  onClose,
  onConfirm,
  message,
  confirmLabel,
  cancelLabel,
  icon = "alert-circle",
  isDestructive = true,
  isLoading = false,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  return (
    <Sheet
      onClose={onClose}
      icon={icon}
      color={isDestructive ? "danger" : "accent"}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t("cancel")} variant="secondary" onPress={onClose} />
        </>
      }
      {...sheetProps}
    >
      {Boolean(message) && <Text color="textSecondary">{message}</Text>}
      {children}
    </Sheet>
  );
}
