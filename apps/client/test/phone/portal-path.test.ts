import { act, renderHook } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { resetPortalPath, usePortalPath } from "../../src/platform/use-portal-path";

const backHandlers = new Set<() => unknown>();

jest.spyOn(BackHandler, "addEventListener").mockImplementation((_name, handler) => {
  backHandlers.add(handler);
  return { remove: () => backHandlers.delete(handler) };
});

/** Returns a function that reads the current path. */
function visitPaths(...paths: string[]) {
  resetPortalPath("https://app.example.com/p/store/token");
  const { result } = renderHook(() => usePortalPath("products"));
  for (const path of paths) act(() => result.current[1](path));
  return () => result.current[0];
}

test("the back button returns to the previous page", () => {
  const getPath = visitPaths("orders", "orders/1");

  act(() => backHandlers.forEach((handler) => handler()));

  expect(getPath()).toBe("orders");
});

test("once the cart is closed, the back button leaves the portal instead of reopening it", () => {
  const getPath = visitPaths("products/cart", "products");

  expect(getPath()).toBe("products");
  expect(backHandlers.size).toBe(0);
});
