import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { Row } from "../common/Row";
import { RowGroup } from "../common/RowGroup";
import { Section } from "../common/Section";

export function TitleCredits({ title: { directors, networks, language } }) {
  const { t } = useTranslation("title");
  const credits = [
    { kind: "directors", icon: "videocam", names: directors },
    { kind: "networks", icon: "tv", names: networks },
    { kind: "language", icon: "language", names: compact([language]) },
  ].filter(({ names }) => names.length > 0);
  if (credits.length === 0) return null;

  return (
    <Section title={t("credits.title")}>
      <RowGroup>
        {credits.map(({ kind, icon, names }) => (
          <Row
            key={kind}
            icon={icon}
            label={names.join(", ")}
            description={t(`credits.${kind}`, { count: names.length })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
