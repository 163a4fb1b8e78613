import { MAX_POLL_DURATION_MS } from "@backrow/domain/polls";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CLOSING_PRESETS, getClosingTime } from "../../utils/pollDraft";
import { Chip } from "../common/Chip";
import { ChipGroup } from "../common/ChipGroup";
import { DateTimeField } from "../common/DateTimeField";
import { Field } from "../common/Field";

export function ClosingTimeField({ closing, onChange, hasError }) {
  const { t } = useTranslation("polls");
  const [openedAt] = useState(Date.now);
  return (
    <>
      <Field label={t("closing.title")}>
        <ChipGroup>
          {CLOSING_PRESETS.map((preset) => (
            <Chip
              key={preset}
              role="radio"
              icon={preset === "custom" ? "calendar-outline" : undefined}
              label={t(`closing.presets.${preset}`)}
              isSelected={preset === closing.preset}
              onPress={() => onChange({ preset, customTime: getClosingTime(closing, Date.now()) })}
            />
          ))}
        </ChipGroup>
      </Field>
      {closing.preset === "custom" && (
        <DateTimeField
          mode="datetime"
          label={t("closing.custom")}
          value={new Date(closing.customTime)}
          minimumDate={new Date(openedAt)}
          maximumDate={new Date(openedAt + MAX_POLL_DURATION_MS)}
          onChange={(date) => onChange({ preset: "custom", customTime: date.getTime() })}
          error={hasError && t("closing.error")}
        />
      )}
    </>
  );
}
