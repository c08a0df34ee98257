import { use, useCallback, type ReactNode } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/button";
import { EnterKeyContext } from "../../ui/form/field";
import { ChevronRightIcon, PlusIcon } from "../../ui/icons";
import { Row } from "../../ui/stack";
import { Tabs } from "../../ui/tabs";
import { SPACE } from "../../ui/theme";
import { EvidenceContext } from "../documents/sourced-field";
import type { LineStore } from "./line-store";
import { LineBlock } from "./review-line";
import { createBlankLine } from "./review-start";
import { LINE_FIELDS, type ReviewControl } from "./review-values";
import { LINES_PER_PAGE, type LinePages } from "./use-line-pages";

interface ReviewLinesProps {
  control: ReviewControl;
  store: LineStore;
  pages: LinePages;
}

export function ReviewLines({ control, store, pages }: ReviewLinesProps): ReactNode {
  const { t } = useTranslation();
  const evidence = use(EvidenceContext);
  const {
    fields: lines,
    append,
    remove,
  } = useFieldArray({ control, name: "lines", keyName: "key" });
  const { focusField, setPageIndex } = pages;
  const pageCount = Math.max(Math.ceil(lines.length / LINES_PER_PAGE), 1);
  const pageIndex = Math.min(pages.pageIndex, pageCount - 1);
  const start = pageIndex * LINES_PER_PAGE;
  const end = start + LINES_PER_PAGE;
  const pageOptions = Array.from({ length: pageCount }, (_, index) => ({
    value: String(index),
    label: `${index * LINES_PER_PAGE + 1}–${Math.min((index + 1) * LINES_PER_PAGE, lines.length)}`,
  }));

  const addLine = useCallback(() => {
    focusField(`lines.${store.listLines().length}.supplierCode`);
    append(createBlankLine(), { shouldFocus: false });
  }, [append, focusField, store]);

  const removeLine = useCallback(
    (index: number) => {
      evidence.removeRow(`${store.listLines()[index]?.id}`);
      remove(index);
    },
    [evidence, remove, store],
  );

  const focusNextField = useCallback(
    (currentName: string) => {
      const names = store
        .listLines()
        .flatMap((_, index) => LINE_FIELDS.map((field) => `lines.${index}.${field}` as const));
      const nextName = names[names.findIndex((name) => name === currentName) + 1];
      return nextName ? focusField(nextName) : addLine();
    },
    [addLine, focusField, store],
  );

  return (
    <>
      {pageCount > 1 && (
        <Tabs
          isWrapping
          options={pageOptions}
          value={String(pageIndex)}
          onChange={(value) => setPageIndex(Number(value))}
        />
      )}
      <EnterKeyContext value={focusNextField}>
        {lines.slice(start, end).map(({ id }, offset) => (
          <LineBlock
            key={id}
            control={control}
            store={store}
            lineId={id}
            index={start + offset}
            onRemove={removeLine}
          />
        ))}
      </EnterKeyContext>
      <Row gap="sm" justify="space-between" wrap style={{ paddingTop: SPACE.md }}>
        <Button label={t("common.addLine")} icon={PlusIcon} onPress={addLine} />
        {end < lines.length && (
          <Button
            label={t("proformas.nextLines")}
            icon={ChevronRightIcon}
            onPress={() => focusField(`lines.${end}.supplierCode`)}
          />
        )}
      </Row>
    </>
  );
}
