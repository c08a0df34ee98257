import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render, waitFor } from "@testing-library/react-native";
import { View } from "react-native";
import { linking, STACKED_ROUTE_NAMES } from "../../src/navigation/linking";
import { ROUTE_PATHS, TAB_NAMES, TAB_NAVIGATOR_NAME } from "../../src/navigation/routes";
import { storeServerOrigin } from "../../src/platform/connection";
import { openScreenUrl } from "../../src/platform/screen-links";

const ORIGIN = "https://app.example.com";
const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();

function renderEmptyScreens(names: readonly string[]) {
  return names.map((name) => <Stack.Screen key={name} name={name} component={View} />);
}

function Tabs() {
  return <Stack.Navigator>{renderEmptyScreens(TAB_NAMES)}</Stack.Navigator>;
}

beforeEach(async () => {
  await storeServerOrigin(ORIGIN);
  render(
    <NavigationContainer ref={navigation} linking={linking}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={TAB_NAVIGATOR_NAME} component={Tabs} />
        {renderEmptyScreens(STACKED_ROUTE_NAMES)}
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await waitFor(() => expect(navigation.isReady()).toBe(true));
});

test.each(["iom:/", ORIGIN])("each screen's URL under %s/ opens that screen", (prefix) => {
  for (const [name, path] of Object.entries(ROUTE_PATHS)) {
    act(() => openScreenUrl(`${prefix}/${path.replace(/:\w+/g, "42")}`));
    expect(navigation.getCurrentRoute().name).toBe(name);
  }
});

test("a screen's URL on another server is not opened", () => {
  act(() => openScreenUrl("https://other.example.com/suppliers"));
  expect(navigation.getCurrentRoute().name).toBe("Home");
});
