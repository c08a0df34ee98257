import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../ui/button";
import { EmptyNote } from "../../ui/empty-state";
import { Section } from "../../ui/section";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { createStyles, SPACE, type ColorName } from "../../ui/theme";

const PAGE_SIZE = 10;

export interface RowNote {
  location: string;
  /** As the file has it. */
  value?: string;
  text: string;
}

interface RowNotesProps<Item> {
  title: string;
  items: readonly Item[];
  /** When `items` are only the first ones. */
  totalCount?: number;
  color?: ColorName;
  describeItem: (item: Item) => RowNote;
}

/** A section of remarks on a file's rows. Nothing is shown when there are none. */
export function RowNotes<Item>(props: RowNotesProps<Item>): ReactNode {
  const { title, items, totalCount = items.length, color = "textMuted", describeItem } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (items.length === 0) return null;

  const notes = items.slice(0, shownCount).map(describeItem);
  const hasMore = shownCount < items.length;
  return (
    <Section title={title}>
      <View role="list">
        {notes.map(({ location, value, text }, index) => (
          <Stack key={index} role="listitem" style={styles.note}>
            <Row wrap justify="space-between" style={styles.heading}>
              <Text variant="strong">{location}</Text>
              <Text numberOfLines={1}>{value}</Text>
            </Row>
            <Text color={color}>{text}</Text>
          </Stack>
        ))}
      </View>
      {hasMore && (
        <Button
          variant="quiet"
          label={t("common.showMore")}
          onPress={() => setShownCount(shownCount * 3)}
        />
      )}
      {!hasMore && totalCount > items.length && (
        <EmptyNote>
          {t("spreadsheetImports.moreRows", { rowCount: totalCount - items.length })}
        </EmptyNote>
      )}
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  note: { paddingVertical: SPACE.sm, borderBottomWidth: 1, borderColor: colors.border },
  heading: { columnGap: SPACE.lg },
}));
