import type { Place } from "@iom/core/contract/addresses";
import { openApp } from "../../platform/open-app";

/** With a provisional pin or none, Waze is also given the written address to search for. */
export function openWaze({ address, pin }: Place): Promise<void> {
  const parameters = [
    pin && `ll=${pin.lat},${pin.lng}`,
    "navigate=yes",
    (!pin || pin.precision === "town") && `q=${encodeURIComponent(address)}`,
  ];
  const query = parameters.filter(Boolean).join("&");
  return openApp(`waze://?${query}`, `https://waze.com/ul?${query}`);
}
