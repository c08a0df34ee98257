import { groupBy } from "@iom/core/collections";
import type { Rectangle, TextPage } from "@iom/reader/positioned-text";
import { memo, type ReactNode } from "react";
import { Image, View, type ViewStyle } from "react-native";
import type { DocumentPage } from "../../platform/documents/document-page";
import { Text } from "../../ui/text";
import { createStyles, RADIUS } from "../../ui/theme";

const HIGHLIGHT_PADDING = 3;
const SHEET_LINE_HEIGHT = 1.2;

function toFrame({ x, y, width, height }: Rectangle, scale: number, padding = 0): ViewStyle {
  return {
    position: "absolute",
    left: x * scale - padding,
    top: y * scale - padding,
    width: width * scale + 2 * padding,
    height: height * scale + 2 * padding,
  };
}

interface SheetTextProps {
  page: TextPage;
  top: number;
  bottom: number;
  scale: number;
}

/** As in a spreadsheet, a cell's text runs on until the next filled cell. */
const SheetText = memo(function SheetText({ page, top, bottom, scale }: SheetTextProps): ReactNode {
  const visibleBoxes = page.boxes.filter((box) => box.y + 2 * box.height > top && box.y < bottom);
  return [...groupBy(visibleBoxes, (box) => box.y).values()].flatMap((row) =>
    row.map(({ text, x, y, height }) => {
      const right = Math.min(page.width, ...row.map((box) => box.x).filter((left) => left > x));
      const fontSize = height * scale;
      return (
        <Text
          key={`${x},${y}`}
          numberOfLines={1}
          allowFontScaling={false}
          style={{
            position: "absolute",
            left: x * scale,
            top: y * scale,
            width: (right - x) * scale,
            fontSize,
            lineHeight: fontSize * SHEET_LINE_HEIGHT,
          }}
        >
          {text}
        </Text>
      );
    }),
  );
});

interface PageCropProps {
  page: DocumentPage;
  /** In page units, like `highlight`. */
  area: Rectangle;
  /** Pixels per page unit. */
  scale: number;
  highlight: Rectangle | null;
}

/** A rectangle of a page: its picture, or for a sheet its text. */
export function PageCrop({ page, area, scale, highlight }: PageCropProps): ReactNode {
  const styles = useStyles();
  const { width, height } = page.text;
  return (
    <View
      aria-hidden
      style={[styles.crop, { width: area.width * scale, height: area.height * scale }]}
    >
      <View style={toFrame({ x: -area.x, y: -area.y, width, height }, scale)}>
        {page.imageUri === null ? (
          <SheetText page={page.text} top={area.y} bottom={area.y + area.height} scale={scale} />
        ) : (
          <Image source={{ uri: page.imageUri }} resizeMode="stretch" style={styles.picture} />
        )}
        {highlight && (
          <View
            testID="source-highlight"
            style={[styles.highlight, toFrame(highlight, scale, HIGHLIGHT_PADDING)]}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  crop: { overflow: "hidden", backgroundColor: colors.background },
  picture: { width: "100%", height: "100%" },
  highlight: {
    borderWidth: 2,
    borderRadius: RADIUS,
    borderColor: colors.info,
    backgroundColor: `${colors.info}22`,
  },
}));
