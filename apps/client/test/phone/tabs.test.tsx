import { render, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { Tabs } from "../../src/ui/tabs";

test("a tab takes the first tap while the keyboard is open", () => {
  render(<Tabs options={[{ value: "all", label: "All" }]} value="all" onChange={() => {}} />);

  expect(screen.UNSAFE_getByType(ScrollView).props.keyboardShouldPersistTaps).toBe("handled");
});
