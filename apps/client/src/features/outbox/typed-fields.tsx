import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { mergeEdits, toEditedFields, type Difference } from "../../data/merge-edits";
import type { OutboxEntry } from "../../data/outbox-entry";
import { Fact } from "../../ui/fact";
import { Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { findSubjectName } from "./cited-records";
import { useFieldTexts, type FieldTexts } from "./use-field-texts";

export function getDifferenceLabel({ fieldName, line }: Difference, texts: FieldTexts): string {
  return [texts.getLabel(fieldName), line && findSubjectName(line)].filter(Boolean).join(" · ");
}

/** What an edit changed, or all that another kind of write holds. */
export function TypedFields({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation();
  const texts = useFieldTexts(entry);
  const base = entry.origin?.fields;

  if (!base) {
    return texts.listFields(entry.input).map(({ name, label, text }) => (
      <Fact key={name} label={label}>
        {text}
      </Fact>
    ));
  }

  const mine = toEditedFields(entry.endpointName, entry.input);
  return mergeEdits({ base, mine, theirs: base }).differences.map((difference) => {
    const previousText = texts.formatValue(difference.fieldName, difference.theirs);
    return (
      <Fact key={difference.path} label={getDifferenceLabel(difference, texts)}>
        <Stack style={{ maxWidth: "100%" }}>
          <Text align="right" selectable>
            {texts.formatValue(difference.fieldName, difference.mine) || t("outbox.blank")}
          </Text>
          {previousText !== "" && (
            <Caption align="right">{t("outbox.previous", { text: previousText })}</Caption>
          )}
        </Stack>
      </Fact>
    );
  });
}
