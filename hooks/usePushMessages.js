import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { showToast } from "../components/common/toast";
import { registerPushToken } from "../store/push";
import { getNotificationRoute } from "../utils/notifications";
import { useServices } from "./useServices";

/** Registers the device, opens the screen of a tapped push, and shows a foreground push as a toast. */
export function usePushMessages() {
  const { t } = useTranslation("inbox");
  const { push } = useServices();
  const navigation = useNavigation();
  const dispatch = useDispatch();

  useEffect(() => {
    dispatch(registerPushToken());
  }, [dispatch]);

  useEffect(
    () =>
      push.onMessage(({ title, data, isOpened }) => {
        const { name, params } = getNotificationRoute(data) ?? { name: "Inbox" };
        const openScreen = () => navigation.push(name, params);
        if (isOpened) {
          openScreen();
        } else {
          showToast({
            status: "info",
            icon: "notifications",
            message: title,
            actionLabel: t("open"),
            onAction: openScreen,
          });
        }
      }),
    [navigation, push, t],
  );
}
