import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useObservable } from "../../data/use-observable";
import { SCROLLER_STYLE } from "../../platform/layout-styles";
import { ScrollArea } from "../../ui/scroll-area";
import { Stack } from "../../ui/stack";
import { Tabs } from "../../ui/tabs";
import { createStyles, SPACE, useTheme } from "../../ui/theme";
import { DocumentPane } from "./document-pane";
import { DoubtBar } from "./doubt-bar";
import type { EvidenceStore } from "./evidence-store";
import { SourceStrip } from "./source-strip";
import { EvidenceContext } from "./sourced-field";

const VIEWS = ["fields", "document"] as const;
const FORM_MAX_WIDTH = 880;

function SourcePane({ evidence }: { evidence: EvidenceStore }): ReactNode {
  const pages = useObservable(evidence.pages);
  const region = useObservable(evidence.activeRegion);
  return <DocumentPane pages={pages} region={region} />;
}

interface ReviewLayoutProps {
  evidence: EvidenceStore;
  onFocusField: (fieldId: string) => void;
  children: ReactNode;
}

/** A form beside the document that it was read from. A phone shows one or the other. */
export function ReviewLayout({ evidence, onFocusField, children }: ReviewLayoutProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide } = useTheme();
  const hasPages = useObservable(evidence.pages).length > 0;
  const [view, setView] = useState<(typeof VIEWS)[number]>("fields");
  const isFormCovered = !isWide && view === "document";

  function changeView(nextView: typeof view): void {
    Keyboard.dismiss();
    setView(nextView);
  }

  return (
    <EvidenceContext value={evidence}>
      <View style={styles.layout}>
        {hasPages && isWide && (
          <Stack gap="sm" style={styles.document}>
            <SourceStrip />
            <SourcePane evidence={evidence} />
          </Stack>
        )}
        {hasPages && !isWide && (
          <Stack gap="sm" style={styles.header}>
            <Tabs
              options={VIEWS.map((value) => ({ value, label: t(`documents.${value}`) }))}
              value={view}
              onChange={changeView}
            />
            {!isFormCovered && <SourceStrip />}
          </Stack>
        )}
        <Stack grow>
          <DoubtBar onFocusField={onFocusField} />
          <Stack grow>
            {/* Covered rather than unmounted, so that it keeps its scroll position. */}
            <ScrollArea
              aria-hidden={isFormCovered}
              style={SCROLLER_STYLE}
              contentContainerStyle={styles.form}
            >
              {children}
            </ScrollArea>
            {isFormCovered && (
              <View style={StyleSheet.absoluteFill}>
                <SourcePane evidence={evidence} />
              </View>
            )}
          </Stack>
        </Stack>
      </View>
    </EvidenceContext>
  );
}

const useStyles = createStyles(({ gutter, isWide }) => ({
  layout: { flex: 1, flexDirection: isWide ? "row" : "column" },
  document: { width: "47%", paddingLeft: gutter, paddingBottom: SPACE.lg },
  header: { paddingHorizontal: gutter, paddingBottom: SPACE.sm },
  form: {
    maxWidth: FORM_MAX_WIDTH,
    gap: SPACE.xl,
    paddingHorizontal: gutter,
    paddingBottom: SPACE.xxl,
  },
}));
