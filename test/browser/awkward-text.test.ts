import { expect } from "@playwright/test";
import { AWKWARD_TEXT } from "../../apps/server/test/support/awkward-text";
import {
  addContainer,
  addImport,
  addInvoice,
  addSupplier,
  getDate,
} from "../../apps/server/test/support/builders";
import { addCartonProduct, addStoreLink } from "../../apps/server/test/support/order-builders";
import { addPublishedRound } from "../../apps/server/test/support/round-builders";
import { addCatalogueLink } from "../../apps/server/test/support/stock-builders";
import { createSimulatedTracker } from "../../dev/vessels/simulated-tracker";
import { test } from "./support/browser-test";
import { getGroup } from "./support/page-actions";

const name = AWKWARD_TEXT;

test("markup in a name shows as typed on screens and in portals", async ({ page, api }) => {
  test.slow();
  const productId = await addCartonProduct(api, 240, { name });
  const importId = await addImport(api, { supplierId: await addSupplier(api, { name }) });
  const round = await addPublishedRound(api, [name]);
  const [{ storeId, orderId }] = round.stops;
  const paths = [
    "/products",
    "/activity",
    `/products/${productId}`,
    `/imports/${importId}`,
    `/orders/${orderId}`,
    `/rounds/${round.id}`,
    `/invoices/${await addInvoice(api, [{ productId, qty: 24 }], { storeId })}`,
    (await addStoreLink(api, storeId)).path,
    (await addCatalogueLink(api)).path,
    round.picker.path,
    round.driver.path,
  ];

  for (const path of paths) {
    await page.goto(path);
    await expect(page.getByText(name).filter({ visible: true }).first(), path).toBeVisible();
    await expect(page.locator("i#x"), path).toHaveCount(0);
  }
});

test("markup in a name shows as typed on a map", async ({ page, server, api }) => {
  server.ports.vessels = createSimulatedTracker(server.clock);
  const containerId = await addContainer(api, [], {
    vesselName: name,
    vesselImo: "1000007",
    portLoading: "Ningbo",
    portDischarge: "Le Havre",
    etd: getDate(-10),
  });

  await page.goto(`/containers/${containerId}`);

  await expect(
    getGroup(page, "Map of the voyage: Ningbo – Le Havre").getByText(name),
  ).toBeVisible();
});
