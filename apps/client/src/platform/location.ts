import type { Coordinates } from "@iom/core/contract/maps";
import * as Location from "expo-location";

/** Asks for the permission if needed. "unavailable" is a passing failure, as in a tunnel. */
export async function readPosition(): Promise<Coordinates | "denied" | "unavailable"> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted || !(await Location.hasServicesEnabledAsync())) return "denied";
  return Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).then(
    ({ coords }) => ({ lat: coords.latitude, lng: coords.longitude }),
    () => "unavailable",
  );
}
