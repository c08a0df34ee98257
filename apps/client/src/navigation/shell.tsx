import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  useNavigationState,
  type NavigationState,
  type Route,
} from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import { Activity, type ReactNode } from "react";
import { Platform } from "react-native";
import { useMember } from "../data/member";
import { OutboxBar } from "../features/outbox/outbox-bar";
import { UpdateBar } from "../features/outbox/update-bar";
import { Row, Stack } from "../ui/stack";
import { useTheme } from "../ui/theme";
import { getScreen } from "./get-screen";
import { linking, STACKED_ROUTE_NAMES } from "./linking";
import { getTabName } from "./menu";
import { NotAllowedScreen } from "./not-allowed-screen";
import { canOpenRoute } from "./route-access";
import { showsTabBar, TAB_NAVIGATOR_NAME, type RouteName } from "./routes";
import { Scene } from "./scene";
import { Sidebar } from "./sidebar";
import { TabBar } from "./tab-bar";
import { TabNavigator } from "./tab-navigator";

const RootStack = createNativeStackNavigator();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // In a browser, a card discards the layout of the screen under it. `Scene` hides that one instead.
  presentation: Platform.OS === "web" ? "transparentModal" : "card",
};

/** For the tab navigator, the name of its current tab. */
function getScreenName(route: Route<string> | undefined): RouteName {
  const name =
    route?.name === TAB_NAVIGATOR_NAME ? getFocusedRouteNameFromRoute(route) : route?.name;
  return (name ?? "Home") as RouteName;
}

function Frame({ state, children }: { state: NavigationState; children: ReactNode }): ReactNode {
  const { isWide } = useTheme();
  const routeName = getScreenName(state.routes[state.index]);
  const tabsRoute = state.routes.findLast((route) => route.name === TAB_NAVIGATOR_NAME);
  // A screen opened from its URL has no tab under it.
  const currentTab = tabsRoute ? getScreenName(tabsRoute) : getTabName(routeName);
  return (
    <Row grow align="stretch">
      {isWide && <Sidebar routeName={routeName} />}
      <Stack grow>
        <UpdateBar />
        <OutboxBar />
        {children}
        {!isWide && showsTabBar(routeName) && <TabBar currentTab={currentTab} />}
      </Stack>
    </Row>
  );
}

/** Screens below the top two keep their state, but stop fetching and rendering. */
function StackedScreen({
  routeKey,
  children,
}: {
  routeKey: string;
  children: ReactNode;
}): ReactNode {
  const isDeep = useNavigationState(({ routes }) =>
    routes.slice(0, -2).some((route) => route.key === routeKey),
  );
  return (
    <Activity mode={isDeep ? "hidden" : "visible"}>
      <Scene>{children}</Scene>
    </Activity>
  );
}

/** The signed-in app: tabs on phones, a sidebar on wide screens, and one stack for both. */
export function Shell(): ReactNode {
  const { colors, isDark } = useTheme();
  const { company, permissions } = useMember();
  const { background, text, border } = colors;
  const navigationColors = {
    ...DefaultTheme.colors,
    background,
    card: background,
    text,
    primary: text,
    border,
  };

  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...DefaultTheme, dark: isDark, colors: navigationColors }}
      documentTitle={{
        formatter: (options) => [options?.title, company.name].filter(Boolean).join(" · "),
      }}
    >
      <RootStack.Navigator
        screenOptions={SCREEN_OPTIONS}
        layout={({ state, children }) => <Frame state={state}>{children}</Frame>}
        screenLayout={({ route, children }) => (
          <StackedScreen routeKey={route.key}>{children}</StackedScreen>
        )}
      >
        <RootStack.Screen name={TAB_NAVIGATOR_NAME} component={TabNavigator} />
        {STACKED_ROUTE_NAMES.map((name) => (
          <RootStack.Screen
            key={name}
            name={name}
            component={canOpenRoute(permissions, name) ? getScreen(name) : NotAllowedScreen}
          />
        ))}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
