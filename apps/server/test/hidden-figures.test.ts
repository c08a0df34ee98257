import { HIDDEN } from "@iom/core/permissions";
import { expect } from "vitest";
import { test } from "./support/api-test";
import { addStockedProduct, addStore } from "./support/builders";

test.for([
  { rights: [], unitCost: HIDDEN },
  { rights: ["purchasePrices"], unitCost: HIDDEN },
  { rights: ["costs"], unitCost: HIDDEN },
  { rights: ["purchasePrices", "costs"], unitCost: "7.77" },
])(
  "a member with rights $rights reads a landed cost as $unitCost",
  async ({ rights, unitCost }, { server, company, api }) => {
    await addStockedProduct(api, 10, "7.77");
    const member = await server.addMember(company, rights);
    expect((await member.api.listProducts({})).items).toMatchObject([{ onHand: 10, unitCost }]);
  },
);

test("saving a hidden figure back leaves it as it was", async ({ server, company, api }) => {
  const member = await server.addMember(company, ["sell"]);
  const [priceList] = (await member.api.listPriceLists({})).items;

  await member.api.updatePriceList({ ...priceList, name: "Renamed" });

  expect((await api.listPriceLists({})).items).toMatchObject([
    { name: "Renamed", markupPct: "40" },
  ]);
});

test("a figure that cannot be read cannot be written", async ({ server, company }) => {
  const member = await server.addMember(company, ["sell"]);
  const [priceList] = (await member.api.listPriceLists({})).items;
  await expect(
    member.api.updatePriceList({ ...priceList, markupPct: "100" }),
  ).rejects.toMatchObject({ code: "forbidden" });
});

test("an endpoint refuses a member who lacks its right", async ({ server, company }) => {
  const member = await server.addMember(company, ["stock"]);
  await expect(addStore(member.api)).rejects.toMatchObject({ code: "forbidden" });
});
