import { expect } from "@playwright/test";
import { addContainer, getDate } from "../../apps/server/test/support/builders";
import { createSimulatedTracker } from "../../dev/vessels/simulated-tracker";
import { test } from "./support/browser-test";
import { getGroup } from "./support/page-actions";

const TILE_ORIGIN = "http://tiles.localhost";

test.use({ mapTiles: { url: `${TILE_ORIGIN}/{z}/{x}/{y}.png`, attribution: "© Test tiles" } });

/** Answers every tile request with an error inside the browser, and collects their Referer headers. */
async function openVoyage({ page, server, api }) {
  const referers = new Set();
  await page.route(`${TILE_ORIGIN}/**`, (route) => {
    referers.add(route.request().headers().referer);
    return route.fulfill({ status: 503 });
  });
  server.ports.vessels = createSimulatedTracker(server.clock);
  const voyage = {
    vesselName: "Heron",
    vesselImo: "1000007",
    portLoading: "Ningbo",
    portDischarge: "Le Havre",
    etd: getDate(-10),
  };
  await page.goto(`/containers/${await addContainer(api, [], voyage)}`);
  return referers;
}

test("a tile server learns the app's origin, and no path", async ({ page, server, api }) => {
  const referers = await openVoyage({ page, server, api });
  await expect.poll(() => [...referers]).toEqual([`${server.url}/`]);
  await expect(page.getByText("© Test tiles")).toBeVisible();
});

test("the vessel and its ports show on the outline when tiles fail", async ({
  page,
  server,
  api,
}) => {
  await openVoyage({ page, server, api });
  const map = getGroup(page, "Map of the voyage: Ningbo – Le Havre");
  for (const label of ["Ningbo", "Heron", "Le Havre"])
    await expect(map.getByText(label)).toBeInViewport();
  await expect(map.locator(".leaflet-outline-pane path").nth(1)).toBeVisible();
  await expect(page.getByText("Last position: less than an hour ago")).toBeVisible();
});

test.describe("without a service worker", () => {
  test.use({ serviceWorkers: "block" });

  test("a map waits for its stylesheet, which is retried", async ({ page, server, api }) => {
    await page.route("**/leaflet.css", (route) => route.abort(), { times: 1 });

    await openVoyage({ page, server, api });

    const map = getGroup(page, "Map of the voyage: Ningbo – Le Havre");
    await expect(map.locator(".leaflet-container")).toHaveCSS("overflow", "hidden");
    await expect(map.getByText("Heron")).toBeInViewport();
  });
});
