import type { Rectangle, TextPage } from "@iom/reader/positioned-text";
import { computeMedian } from "@iom/reader/statistics";
import { use, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useObservable } from "../../data/use-observable";
import { Caption } from "../../ui/text";
import { createStyles, SPACE } from "../../ui/theme";
import { PageCrop } from "./page-crop";
import { EvidenceContext } from "./sourced-field";

const STRIP_HEIGHT = 64;
/** The height in pixels at which a page's typical text is shown. */
const TEXT_HEIGHT = 15;

function frameRegion(
  region: Rectangle,
  page: TextPage,
  stripWidth: number,
): { area: Rectangle; scale: number } {
  const scale = Math.min(
    TEXT_HEIGHT / computeMedian(page.boxes.map((box) => box.height)),
    (stripWidth - SPACE.lg) / region.width,
    (STRIP_HEIGHT - SPACE.sm) / region.height,
  );
  const [width, height] = [stripWidth / scale, STRIP_HEIGHT / scale];
  const x = Math.max(Math.min(region.x + (region.width - width) / 2, page.width - width), 0);
  return { scale, area: { x, y: region.y + (region.height - height) / 2, width, height } };
}

/** The part of the page where the current field was read, enlarged. */
export function SourceStrip(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const evidence = use(EvidenceContext);
  const pages = useObservable(evidence.pages);
  const region = useObservable(evidence.activeRegion);
  const activeId = useObservable(evidence.activeId);
  const [width, setWidth] = useState(0);
  const page = region && pages[region.pageIndex];
  if (!evidence.hasSources()) return null;

  return (
    <View style={styles.strip} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {page && width > 0 ? (
        <PageCrop page={page} highlight={region} {...frameRegion(region, page.text, width)} />
      ) : (
        <Caption align="center">
          {t(activeId === null ? "documents.sourceHint" : "documents.noSource")}
        </Caption>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: {
    height: STRIP_HEIGHT,
    justifyContent: "center",
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
