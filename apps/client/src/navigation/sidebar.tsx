import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useMember } from "../data/member";
import { SubmittedOrderCount } from "../features/orders/order-tiles";
import { Icon } from "../ui/icon";
import { Logo } from "../ui/logo";
import { Row, Stack } from "../ui/stack";
import { Caption, Text } from "../ui/text";
import { createStyles, RADIUS, SPACE } from "../ui/theme";
import { Link } from "./link";
import { getMenu, SETTINGS_ITEM, type MenuItem } from "./menu";
import { getSectionPath, ROUTE_PATHS, type RouteName } from "./routes";

const SidebarLink = memo(function SidebarLink({
  item,
  isCurrent,
}: {
  item: MenuItem;
  isCurrent: boolean;
}): ReactNode {
  const { screen, labelKey, icon } = item;
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Link
      to={{ screen }}
      aria-current={isCurrent && "page"}
      style={[styles.item, isCurrent && styles.current]}
    >
      <Icon shape={icon} color={isCurrent ? "text" : "textMuted"} />
      <Text variant={isCurrent ? "strong" : "body"}>{t(labelKey)}</Text>
      {screen === "Orders" && <SubmittedOrderCount />}
    </Link>
  );
});

export function Sidebar({ routeName }: { routeName: RouteName }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { email, company, permissions } = useMember();
  const currentSection = getSectionPath(routeName);

  function renderLink(item: MenuItem): ReactNode {
    const isCurrent = ROUTE_PATHS[item.screen] === currentSection;
    return <SidebarLink key={item.screen} item={item} isCurrent={isCurrent} />;
  }

  return (
    <View role="navigation" style={styles.sidebar}>
      <Row gap="md" style={styles.identity}>
        <Logo size={32} />
        <Stack grow>
          <Text variant="strong" numberOfLines={1}>
            {company.name}
          </Text>
          <Caption numberOfLines={1}>{email}</Caption>
        </Stack>
      </Row>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.groups}>
        {getMenu(permissions).map(({ titleKey, items }, index) => (
          <View key={index}>
            {titleKey && <Caption style={styles.groupTitle}>{t(titleKey)}</Caption>}
            {items.filter((item) => item !== SETTINGS_ITEM).map(renderLink)}
          </View>
        ))}
      </ScrollView>
      <View style={styles.footer}>{renderLink(SETTINGS_ITEM)}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sidebar: {
    width: 224,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  identity: { height: 92, paddingHorizontal: SPACE.lg },
  groups: { gap: SPACE.md, paddingHorizontal: SPACE.sm, paddingBottom: SPACE.lg },
  footer: { padding: SPACE.sm, borderTopWidth: 1, borderColor: colors.border },
  groupTitle: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs },
  item: {
    minHeight: 28,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS,
  },
  current: { backgroundColor: colors.surfaceActive },
}));
