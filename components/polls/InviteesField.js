import { MAX_INVITEE_COUNT } from "@backrow/domain/polls";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useDeferredAction } from "../../hooks/useDeferredAction";
import { formatNames } from "../../utils/pollText";
import { AvatarStack } from "../common/AvatarStack";
import { Button } from "../common/Button";
import { Icon } from "../common/Icon";
import { SelectField } from "../common/SelectField";
import { Sheet } from "../common/Sheet";
import { FriendPicker } from "../friends/FriendPicker";

const AVATAR_COUNT = 4;

/** sheet is the disclosure of the friend picker. */
export function InviteesField({ invitees, onChange, hasError, sheet, onSheetClosed }) {
  const { t } = useTranslation("polls");
  const navigation = useNavigation();
  const { closeThenRun, onClosed } = useDeferredAction(sheet.close);
  const hasInvitees = invitees.length > 0;

  function handleClosed() {
    onClosed();
    onSheetClosed();
  }

  return (
    <>
      <SelectField
        label={t("invitees.title")}
        valueText={hasInvitees ? formatNames(invitees) : t("invitees.choose")}
        leading={
          hasInvitees ? (
            <AvatarStack users={invitees.slice(0, AVATAR_COUNT)} />
          ) : (
            <Icon name="person-add-outline" size={19} color="accent" />
          )
        }
        error={hasError && t("invitees.error")}
        onPress={sheet.open}
      />
      <Sheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        onClosed={handleClosed}
        icon="people"
        title={t("invitees.title")}
        subtitle={
          hasInvitees
            ? t("invitees.count", { count: invitees.length + 1 })
            : t("invitees.hint", { count: MAX_INVITEE_COUNT })
        }
        footer={<Button label={t("common:done")} onPress={sheet.close} />}
      >
        <FriendPicker
          selectedUsers={invitees}
          onChange={onChange}
          maxCount={MAX_INVITEE_COUNT}
          onFindFriends={() => closeThenRun(() => navigation.navigate("FindFriends"))}
        />
      </Sheet>
    </>
  );
}
