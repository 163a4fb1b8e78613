import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDeferredAction } from "../../hooks/useDeferredAction";
import { useLists } from "../../hooks/useLists";
import { Button } from "../common/Button";
import { RowGroup } from "../common/RowGroup";
import { SettingsRow } from "../common/SettingsRow";
import { Sheet } from "../common/Sheet";
import { SwitchRow } from "../common/SwitchRow";

/** Says who will see the import. Calls `onConfirm({ includesRatings, makesWatchedPrivate })`. */
export function ConfirmImportSheet({ job, isVisible, onClose, onConfirm }) {
  const { t } = useTranslation("import", { keyPrefix: "confirm" });
  const { lists } = useLists();
  const { closeThenRun, onClosed } = useDeferredAction(onClose);
  const [includesRatings, setIncludesRatings] = useState(true);
  const [makesWatchedPrivate, setMakesWatchedPrivate] = useState(false);
  // Until a list has loaded, claim no privacy for it.
  const getVisibility = (kind) => lists.find((list) => list.kind === kind)?.visibility ?? "public";
  const hasHistory = job.destinations.includes("history");

  function confirmImport() {
    closeThenRun(() => onConfirm({ includesRatings, makesWatchedPrivate }));
  }

  return (
    <Sheet
      icon="cloud-upload"
      title={t("title")}
      subtitle={t("subtitle")}
      isVisible={isVisible}
      onClose={onClose}
      onClosed={onClosed}
      footer={<Button label={t("action")} onPress={confirmImport} />}
    >
      <RowGroup footer={t("noFeedEvents")}>
        {hasHistory && getVisibility("watched") === "public" && (
          <SwitchRow
            icon="lock-closed"
            color="success"
            label={t("makePrivate")}
            description={t(makesWatchedPrivate ? "privateHistory" : "publicHistory")}
            value={makesWatchedPrivate}
            onValueChange={setMakesWatchedPrivate}
          />
        )}
        {hasHistory && getVisibility("watched") === "private" && (
          <SettingsRow
            icon="lock-closed"
            color="success"
            label={t("watchedPrivate")}
            description={t("privateHistory")}
          />
        )}
        {job.hasRatings && (
          <SwitchRow
            icon="star"
            color="warning"
            label={t("includeRatings")}
            description={t("publicRatings")}
            value={includesRatings}
            onValueChange={setIncludesRatings}
          />
        )}
        {job.destinations.includes("watchlist") && (
          <SettingsRow
            icon="bookmark"
            label={t(`wantToWatch.${getVisibility("want")}`)}
            description={t(`wantToWatch.${getVisibility("want")}Description`)}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
