import pg from "pg";
import { connectSignedIn, type Inbox } from "../api-session";
import type { MovableClock } from "../movable-clock";
import { reconcileBank } from "./bank";
import { createCatalogue } from "./catalogue";
import { DEMO_TIME_ZONE, DemoSchedule } from "./demo-schedule";
import { enterAssumptions } from "./forecasts";
import { scheduleImports } from "./imports";
import { enterLegalDetails } from "./legal-details";
import { scheduleOrders } from "./orders";
import { scheduleSoldOutShipment } from "./paybacks";
import { scheduleRounds } from "./rounds";
import { scheduleSales } from "./sales";
import { scheduleStock } from "./stock";
import { createStores } from "./stores";
import { createTeam } from "./team";
import { scheduleLosingQuote } from "./verdicts";

export const DEMO_EMAIL = "demo@example.com";

export async function hasDemoCompany(databaseUrl: string): Promise<boolean> {
  const pool = new pg.Pool({ connectionString: databaseUrl });
  const { rowCount } = await pool.query("select from users where email = $1", [DEMO_EMAIL]);
  await pool.end();
  return Boolean(rowCount);
}

/** Builds an invented company through the API, replaying its last months on a movable clock. */
export async function seedDemoCompany({
  url,
  inbox,
  clock,
}: {
  url: string;
  inbox: Inbox;
  clock: MovableClock;
}): Promise<void> {
  const api = await connectSignedIn(url, inbox, DEMO_EMAIL);

  await api.createCompany({
    name: "Comptoir Belleville",
    baseCurrency: "EUR",
    depotAddress: "42 rue des Gardinoux, 93300 Aubervilliers",
    timeZone: DEMO_TIME_ZONE,
    language: "fr",
    markupPct: "60",
  });
  const team = await createTeam(api, url, inbox);
  const catalogue = await createCatalogue(api);
  await enterLegalDetails(api);
  await api.dismissChecklist({ isDismissed: true });
  const storeIds = await createStores(api);

  const schedule = new DemoSchedule(clock);
  scheduleImports(schedule, api, catalogue);
  scheduleSales(schedule, api, storeIds);
  scheduleOrders(schedule, team.seller, storeIds);
  scheduleStock(schedule, api, team.storekeeper);
  scheduleRounds(schedule, team.seller);
  scheduleSoldOutShipment(schedule, api, catalogue, storeIds);
  scheduleLosingQuote(schedule, api, catalogue);
  await schedule.runSteps();
  await reconcileBank(api);
  await enterAssumptions(api);
}
