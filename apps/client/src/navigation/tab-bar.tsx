import { memo, useSyncExternalStore, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { Icon } from "../ui/icon";
import { HouseIcon, MenuIcon, PackageIcon, ReceiptTextIcon, ShipIcon } from "../ui/icons";
import { Text } from "../ui/text";
import { createStyles } from "../ui/theme";
import { Link } from "./link";
import type { MenuItem } from "./menu";
import { TAB_NAMES, type TabName } from "./routes";

const TABS: Record<TabName, Omit<MenuItem, "screen">> = {
  Home: { labelKey: "navigation.home", icon: HouseIcon },
  Imports: { labelKey: "imports.title", icon: ShipIcon },
  Products: { labelKey: "navigation.stock", icon: PackageIcon },
  Invoices: { labelKey: "navigation.sales", icon: ReceiptTextIcon },
  More: { labelKey: "navigation.more", icon: MenuIcon },
};

function subscribeToKeyboard(listener: () => void): () => void {
  const shown = Keyboard.addListener("keyboardDidShow", listener);
  const hidden = Keyboard.addListener("keyboardDidHide", listener);
  return () => {
    shown.remove();
    hidden.remove();
  };
}

const TabLink = memo(function TabLink({
  screen,
  isCurrent,
}: {
  screen: TabName;
  isCurrent: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isCurrent ? "text" : "textMuted";
  return (
    <Link to={{ screen }} aria-current={isCurrent && "page"} style={styles.tab}>
      <Icon shape={TABS[screen].icon} color={color} size={22} />
      <Text
        variant={isCurrent ? "strong" : "body"}
        color={color}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {t(TABS[screen].labelKey)}
      </Text>
    </Link>
  );
});

export function TabBar({ currentTab }: { currentTab: string | undefined }): ReactNode {
  const styles = useStyles();
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  if (isKeyboardVisible) return null;

  return (
    <View role="navigation" style={styles.bar}>
      {TAB_NAMES.map((screen) => (
        <TabLink key={screen} screen={screen} isCurrent={screen === currentTab} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexDirection: "row", borderTopWidth: 1, borderColor: colors.border },
  tab: { flex: 1, height: 56, alignItems: "center", justifyContent: "center", gap: 2 },
  label: { fontSize: 12, lineHeight: 16 },
}));
