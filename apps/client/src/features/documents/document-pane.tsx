import type { PageRegion } from "@iom/reader/positioned-text";
import { useEffect, useMemo, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, ScrollView, type LayoutChangeEvent } from "react-native";
import type { DocumentPage } from "../../platform/documents/document-page";
import { IconButton } from "../../ui/button";
import { ZoomInIcon, ZoomOutIcon } from "../../ui/icons";
import { Row, Stack } from "../../ui/stack";
import { Caption } from "../../ui/text";
import { createStyles, SPACE } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";
import { PageCrop } from "./page-crop";
import { layOutTiles, locateRegion } from "./page-tiles";

const ZOOM = { min: 0.5, max: 4, step: 0.5 };

interface DocumentPaneProps {
  pages: readonly DocumentPage[];
  /** Highlighted, and scrolled into view. */
  region: PageRegion | null;
}

/** Fills its parent with the pages of a document, which can be zoomed. */
export function DocumentPane({ pages, region }: DocumentPaneProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const [zoom, setZoom] = useState(1);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const horizontalScroller = useRef<ScrollView>(null);
  const verticalScroller = useRef<FlatList>(null);
  const tiles = useMemo(
    () => layOutTiles(pages, viewport.width, zoom),
    [pages, viewport.width, zoom],
  );
  const contentWidth = Math.max(0, ...tiles.map((tile) => tile.area.width * tile.scale));

  useEffect(() => {
    const center = region && locateRegion(tiles, region);
    if (!center) return;
    horizontalScroller.current?.scrollTo({ x: Math.max(center.x - viewport.width / 2, 0) });
    verticalScroller.current?.scrollToOffset({
      offset: Math.max(center.y - viewport.height / 2, 0),
    });
  }, [region, tiles, viewport]);

  function measureViewport({ nativeEvent }: LayoutChangeEvent): void {
    // A screen covered by another measures zero.
    if (nativeEvent.layout.width > 0) setViewport(nativeEvent.layout);
  }

  return (
    <Stack grow role="group" aria-label={t("documents.document")} style={styles.pane}>
      <Row style={styles.toolbar}>
        <Stack grow>
          <Caption>{t("documents.pages", { count: pages.length })}</Caption>
        </Stack>
        <IconButton
          label={t("documents.zoomOut")}
          icon={ZoomOutIcon}
          onPress={() => setZoom(Math.max(zoom - ZOOM.step, ZOOM.min))}
        />
        <Caption>{formatter.formatPercent(zoom * 100)}</Caption>
        <IconButton
          label={t("documents.zoomIn")}
          icon={ZoomInIcon}
          onPress={() => setZoom(Math.min(zoom + ZOOM.step, ZOOM.max))}
        />
      </Row>
      <ScrollView ref={horizontalScroller} horizontal onLayout={measureViewport}>
        <FlatList
          ref={verticalScroller}
          data={tiles}
          extraData={region}
          tabIndex={0}
          initialNumToRender={3}
          windowSize={3}
          style={{ width: contentWidth, height: viewport.height }}
          getItemLayout={(_, index) => ({
            index,
            offset: tiles[index]?.offset ?? 0,
            length: tiles[index]?.length ?? 0,
          })}
          renderItem={({ item }) => (
            <Stack style={{ height: item.length }}>
              <PageCrop
                {...item}
                highlight={region?.pageIndex === item.pageIndex ? region : null}
              />
            </Stack>
          )}
        />
      </ScrollView>
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pane: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  toolbar: { paddingLeft: SPACE.md, borderBottomWidth: 1, borderColor: colors.border },
}));
