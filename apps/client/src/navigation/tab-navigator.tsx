import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { getScreen } from "./get-screen";
import { TAB_NAMES } from "./routes";
import { Scene } from "./scene";

const Tab = createBottomTabNavigator();

/** Keeps each tab's state. The shell draws the bar, so that it also shows under stacked screens. */
export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      tabBar={() => null}
    >
      {TAB_NAMES.map((name) => (
        <Tab.Screen key={name} name={name} component={getScreen(name)} />
      ))}
    </Tab.Navigator>
  );
}
