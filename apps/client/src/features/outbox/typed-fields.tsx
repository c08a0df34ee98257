import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { isObject, type Fields } from "../../data/fields";
import { mergeEdits, toEditedFields, type Difference } from "../../data/merge-edits";
import type { OutboxEntry } from "../../data/outbox-entry";
import { Fact } from "../../ui/fact";
import { Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { createStyles, SPACE } from "../../ui/theme";
import { findSubjectName } from "./cited-records";
import { useFieldTexts, type FieldTexts } from "./use-field-texts";

export function getDifferenceLabel({ fieldName, line }: Difference, texts: FieldTexts): string {
  return [texts.getLabel(fieldName), line && findSubjectName(line)].filter(Boolean).join(" · ");
}

/** A row per field, and a paragraph per line or group of fields. */
function AllFields({ input, texts }: { input: Fields; texts: FieldTexts }): ReactNode {
  const styles = useStyles();
  return texts.listFields(input).map(({ name, label, text }) =>
    isObject(input[name]) ? (
      <Stack key={name} gap="xs" style={styles.group}>
        <Text color="textMuted">{label}</Text>
        <Text selectable>{text}</Text>
      </Stack>
    ) : (
      <Fact key={name} label={label}>
        {text}
      </Fact>
    ),
  );
}

/** What an edit changed, or all that another kind of write holds. */
export function TypedFields({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation();
  const texts = useFieldTexts(entry);
  const base = entry.origin?.fields;

  if (!base) return <AllFields input={entry.input} texts={texts} />;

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

const useStyles = createStyles(({ colors }) => ({
  group: { paddingVertical: SPACE.md, borderBottomWidth: 1, borderColor: colors.border },
}));
