import { listUnique } from "@iom/core/collections";
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { startTransition, useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useScreenPosition } from "../navigation/use-screen-position";
import { SCROLLER_STYLE } from "../platform/layout-styles";
import { isForbidden, listActions, type Action, type OptionalAction } from "./action";
import { ActionMenu } from "./action-menu";
import { Button, IconButton } from "./button";
import { ArrowLeftIcon } from "./icons";
import { ScrollArea } from "./scroll-area";
import { Row, Stack } from "./stack";
import { Caption, Text, TextOrNode } from "./text";
import { createStyles, SPACE, useTheme } from "./theme";
import { UnsentRouteMark } from "./unsent-route-mark";
import { useBackButton } from "./use-back-button";

const WIDE_BUTTON_COUNT = 2;

export interface ScreenProps {
  title: string;
  subtitle?: ReactNode;
  /** At the top right on wide screens, under the thumb on phones. */
  primaryAction?: OptionalAction;
  /** The first ones are buttons on wide screens. The rest go in a menu. */
  actions?: readonly OptionalAction[];
  /** Stays in view beside the primary action, such as the reason that a save failed. */
  notice?: ReactNode;
  /** For content that scrolls by itself. */
  isFixed?: boolean;
  /** False turns pull to refresh off. */
  isRefreshable?: boolean;
  children: ReactNode;
}

interface ActionLayout {
  primaryAction: Action | undefined;
  buttons: Action[];
  menu: Action[];
}

/** An action that the member may never take gets no button. The menu lists it, and says why. */
function layOutActions(
  { primaryAction, actions = [] }: ScreenProps,
  isWide: boolean,
): ActionLayout {
  const allowedActions = listActions(actions).filter((action) => !isForbidden(action));
  const forbiddenActions = listActions([primaryAction, ...actions]).filter(isForbidden);
  const buttonCount = isWide ? WIDE_BUTTON_COUNT : 0;
  return {
    primaryAction: primaryAction && !isForbidden(primaryAction) ? primaryAction : undefined,
    buttons: allowedActions.slice(0, buttonCount),
    menu: [...allowedActions.slice(buttonCount), ...forbiddenActions],
  };
}

function BackButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  useBackButton(useIsFocused(), onPress);
  return (
    <View style={styles.back}>
      <IconButton label={t("common.back")} icon={ArrowLeftIcon} onPress={onPress} />
    </View>
  );
}

function WideActions({ primaryAction, buttons, menu }: ActionLayout): ReactNode {
  const reasons = [...buttons, primaryAction].flatMap((action) => action?.disabledReason ?? []);
  return (
    <Stack gap="xs" align="flex-end">
      <Row gap="sm">
        <ActionMenu actions={menu} />
        {buttons.map((action) => (
          <Button key={action.label} {...action} isReasonHidden />
        ))}
        {primaryAction && <Button variant="primary" {...primaryAction} isReasonHidden />}
      </Row>
      {listUnique(reasons).map((reason) => (
        <Caption key={reason}>{reason}</Caption>
      ))}
    </Stack>
  );
}

function ScreenHeader(props: ScreenProps): ReactNode {
  const { title, subtitle } = props;
  const styles = useStyles();
  const { isWide } = useTheme();
  const { isRoot, goBack } = useScreenPosition();
  const layout = layOutActions(props, isWide);

  return (
    <Row gap="sm" style={styles.header}>
      {!isRoot && <BackButton onPress={goBack} />}
      <Stack grow>
        <Text variant="title" numberOfLines={2}>
          {title}
        </Text>
        <TextOrNode color="textMuted" numberOfLines={1}>
          {subtitle}
        </TextOrNode>
        <UnsentRouteMark />
      </Stack>
      {isWide ? <WideActions {...layout} /> : <ActionMenu actions={layout.menu} />}
    </Row>
  );
}

export function Screen(props: ScreenProps): ReactNode {
  const { title, notice, isFixed, isRefreshable = true, children } = props;
  const styles = useStyles();
  const { isWide } = useTheme();
  const { primaryAction } = layOutActions(props, isWide);
  const navigation = useNavigation();
  // A transition, because it renders the navigator again and only the page's title depends on it.
  useEffect(() => startTransition(() => navigation.setOptions({ title })), [navigation, title]);

  return (
    <View role="main" style={styles.screen}>
      <ScreenHeader {...props} />
      {isWide && notice && <View style={styles.notice}>{notice}</View>}
      {isFixed ? (
        <Stack grow>{children}</Stack>
      ) : (
        <ScrollArea
          isRefreshable={isRefreshable}
          style={SCROLLER_STYLE}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollArea>
      )}
      {!isWide && (primaryAction || notice) && (
        <Stack gap="sm" style={styles.footer}>
          {notice}
          {primaryAction && <Button variant="primary" {...primaryAction} />}
        </Stack>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, gutter, isWide }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { minHeight: isWide ? 92 : 60, paddingHorizontal: gutter, paddingVertical: SPACE.sm },
  back: { marginLeft: -SPACE.md, marginRight: -SPACE.xs },
  notice: { paddingHorizontal: gutter, paddingBottom: SPACE.lg },
  content: {
    gap: isWide ? SPACE.xxl : SPACE.xl,
    paddingHorizontal: gutter,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.xxl,
  },
  footer: {
    paddingHorizontal: gutter,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
