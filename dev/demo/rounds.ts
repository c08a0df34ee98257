import { randomUUID } from "node:crypto";
import type { ApiClient } from "@iom/core/contract/client";
import { MINUTE_MS, toCalendarDate, toClockTime } from "@iom/core/dates";
import { parseLinkUrl } from "@iom/core/links";
import { DEMO_TIME_ZONE, toDemoDate, type DemoSchedule } from "./demo-schedule";

const DEPOT_PIN = { lat: 48.90655, lng: 2.37125 };

/** Model-labelled. The other stores keep a provisional pin, to be checked. */
const STORE_SITES = new Map([
  ["La Table d’Oberkampf", { lat: 48.86517, lng: 2.37652, opensAt: "08:00", closesAt: "19:30" }],
  ["Bazar des Batignolles", { lat: 48.88482, lng: 2.32121, opensAt: "08:00", closesAt: "19:00" }],
  ["Maison Daguerre", { lat: 48.83392, lng: 2.33003, opensAt: "10:30", closesAt: "19:30" }],
  ["Droguerie du Marché", { lat: 48.84671, lng: 2.43602, opensAt: "08:30", closesAt: "19:00" }],
  ["Côté Cuisine", { lat: 48.85683, lng: 2.43171, opensAt: null, closesAt: null }],
]);

const SIGNATURE = Array.from({ length: 150 }, (_, step) => {
  const x = 80 + 3 * step + 26 * Math.cos(step / 3);
  const y = 170 - step / 4 + (85 - step / 2) * Math.sin(step / 3);
  return `${step === 0 ? "M" : "L"}${Math.round(x)} ${Math.round(y)}`;
}).join("");

async function setStorePins(api: ApiClient): Promise<void> {
  await api.setPin(DEPOT_PIN);
  for (const store of (await api.listStores({})).items) {
    const site = STORE_SITES.get(store.name);
    if (!site) continue;
    await api.updateStore({ ...store, ...site });
    await api.setPin({ storeId: store.id, ...site });
  }
}

async function planRound(api: ApiClient, day: number, departureTime: string): Promise<string> {
  const round = { id: randomUUID(), date: toDemoDate(day), departureTime, unloadMinutes: 15 };
  return (await api.planRound(round)).id;
}

function getPastTime(minuteCount: number): string {
  return new Date(Date.now() - minuteCount * MINUTE_MS).toISOString();
}

/** The van left 45 minutes ago, and is between its first two stops. */
async function driveRound(api: ApiClient): Promise<void> {
  const startedAt = getPastTime(45);
  const isSameDay = toCalendarDate(new Date(startedAt), DEMO_TIME_ZONE) === toDemoDate(0);
  const id = await planRound(api, 0, isSameDay ? toClockTime(startedAt, DEMO_TIME_ZONE) : "00:00");
  await api.publishRound({ id });
  const links = await api.listRoundLinks({ id });
  const [pickerToken = "", token = ""] = ["picker", "driver"].map(
    (kind) => parseLinkUrl(links.find((link) => link.kind === kind)?.url ?? "")?.token,
  );

  for (const order of (await api.getPickList({ token: pickerToken })).orders) {
    await api.validatePick({ token: pickerToken, orderId: order.id, lines: [] });
  }
  await api.startRound({ token, startedAt });
  const [first, second] = (await api.getDriverRound({ token })).stops;
  if (!first?.pin || !second?.pin) throw new Error(`demo round ${id} has fewer than two stops`);
  await api.endStop({
    token,
    stopId: first.id,
    outcome: "delivered",
    endedAt: getPastTime(8),
    signerName: first.contactName,
    signature: SIGNATURE,
  });
  const position = {
    lat: (first.pin.lat + second.pin.lat) / 2,
    lng: (first.pin.lng + second.pin.lng) / 2,
  };
  await api.reportPosition({ token, position });
}

export function scheduleRounds(schedule: DemoSchedule, api: ApiClient): void {
  schedule.addStep(-14, () => setStorePins(api));
  schedule.addStep(0, () => driveRound(api));
  schedule.addStep(0, () => planRound(api, 1, "08:00"));
}
