import { useTranslation } from "react-i18next";
import { useAccount } from "../../hooks/useAccount";
import { useDisclosure } from "../../hooks/useDisclosure";
import { IconButton } from "../common/IconButton";
import { ModerationSheet } from "./ModerationSheet";

/** Opens the ModerationSheet for a profile or a review. Renders nothing for the user's own. */
export function ModerationButton({ user, target, variant }) {
  const { t } = useTranslation("friends");
  const { userId } = useAccount();
  const sheet = useDisclosure();
  if (user.id === userId) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t(`options.${target.type}`, { name: user.displayName })}
        variant={variant}
        onPress={sheet.open}
      />
      <ModerationSheet
        user={user}
        target={target}
        isVisible={sheet.isVisible}
        onClose={sheet.close}
      />
    </>
  );
}
