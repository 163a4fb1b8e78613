import { onboardingSchema } from "@backrow/domain/users";
import { zodResolver } from "@hookform/resolvers/zod";
import { pick } from "es-toolkit";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Button } from "../../components/common/Button";
import { DiscardSheet } from "../../components/common/DiscardSheet";
import { Header } from "../../components/common/Header";
import { OfflineBar } from "../../components/common/OfflineBar";
import { Screen } from "../../components/common/Screen";
import { showErrorToast, showToast } from "../../components/common/toast";
import { ProfileFields } from "../../components/profile/ProfileFields";
import { useAccount } from "../../hooks/useAccount";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useServices } from "../../hooks/useServices";
import { getProviderPhotoUrl } from "../../services/providerPhoto";
import { useUpdateProfileMutation } from "../../store/accountApi";

const profileFormSchema = onboardingSchema
  .pick({ displayName: true, avatarColor: true })
  .extend({ avatarUrl: z.string().nullable() });

export function EditProfileScreen({ navigation }) {
  const { t } = useTranslation("profile");
  const { firebase } = useServices();
  const { profile } = useAccount();
  const [updateProfile, { isLoading: isSaving }] = useUpdateProfileMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: pick(profile, ["displayName", "avatarColor", "avatarUrl"]),
  });
  const { allowLeaving, sheetProps } = useDiscardGuard(formState.isDirty);

  async function saveProfile(fields) {
    const { error } = await updateProfile(fields);
    if (error) {
      showErrorToast(error);
      return;
    }
    showToast({ message: t("edit.saved") });
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      isScrollable
      header={<Header hasBackButton title={t("edit.title")} subtitle={`@${profile.username}`} />}
      footer={
        <Button label={t("common:save")} isLoading={isSaving} onPress={handleSubmit(saveProfile)} />
      }
    >
      <OfflineBar message={t("edit.offline")} />
      <ProfileFields
        control={control}
        photoUrl={getProviderPhotoUrl(firebase) ?? profile.avatarUrl}
      />
      <DiscardSheet {...sheetProps} />
    </Screen>
  );
}
