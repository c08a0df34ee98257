import { parseLinkUrl } from "@iom/core/links";
import { BANK_ACCOUNT_FIELDS } from "../../apps/server/test/support/bank-builders";
import {
  addProduct,
  addStore,
  addSupplier,
  getDate,
} from "../../apps/server/test/support/builders";
import { COMPANY_FIELDS } from "../../apps/server/test/support/test-server";
import { openSession } from "../../dev/api-session";
import type { Cluster } from "./cluster/cluster";
import type { Random } from "./random";

// Few records, so that concurrent writes meet on the same rows.
const PRODUCT_COUNT = 5;
const STORE_COUNT = 2;
const COLLEAGUE_COUNT = 2;

export const UNITS_PER_CARTON = 6;
export const STORE_PRICE = "7.35";

async function signIn({ servers: [{ url }], inbox }: Cluster, random: Random) {
  const email = `${random.drawUuid()}@example.com`;
  // Sign-in codes are limited per client address.
  const address = `127.1.${random.drawInteger(0, 255)}.${random.drawInteger(1, 254)}`;
  return { email, ...(await openSession(url, inbox, email, { "x-forwarded-for": address })) };
}

async function addColleague(cluster: Cluster, api, companyId: string, random: Random) {
  const { email, headers, api: colleagueApi } = await signIn(cluster, random);
  const id = random.drawUuid();
  await api.inviteMember({ id, email, role: "owner", rights: [], language: "fr" });
  await colleagueApi.acceptInvitation({ companyId, language: "fr" });
  return headers;
}

async function addStockedProduct(api, random: Random) {
  const productId = await addProduct(api, {
    id: random.drawUuid(),
    unitsPerCarton: UNITS_PER_CARTON,
    cartonKg: random.drawAmount(2, 20),
    dutyPct: random.drawAmount(1, 12),
    basePrice: random.drawAmount(5, 15),
  });
  // A markup would reprice a store's cart at every receipt.
  const [{ id: priceListId }] = (await api.listPriceLists({})).items;
  await api.setPriceOverride({ priceListId, productId, price: STORE_PRICE });
  await api.addOpeningStock({ productId, qty: 120, unitCost: random.drawAmount(1, 5) });
  return productId;
}

async function addLinkedStore(api, random: Random) {
  const id = random.drawUuid();
  const email = `${id}@example.com`;
  await addStore(api, { id, email });
  await api.createStoreLink({ id: random.drawUuid(), storeId: id });
  const { link } = await api.getStoreLink({ storeId: id });
  return { id, email, token: parseLinkUrl(link.url).token };
}

/** Creates a company through the API, while no fault is injected. */
export async function seedCompany(cluster: Cluster, random: Random) {
  function addRecords(name: string, length: number, addRecord) {
    const randoms = Array.from({ length }, (_, index) => random.createChild(`${name}${index}`));
    return Promise.all(randoms.map(addRecord));
  }

  const { api, headers } = await signIn(cluster, random);
  await api.createCompany(COMPANY_FIELDS);
  const { id } = await api.getCompany({});
  await api.setRate({ currency: "USD", date: getDate(-10), rate: "0.9" });
  const account = await api.createBankAccount({ id: random.drawUuid(), ...BANK_ACCOUNT_FIELDS });
  const colleagueHeaders = await addRecords("colleague", COLLEAGUE_COUNT, (child) =>
    addColleague(cluster, api, id, child),
  );

  return {
    id,
    api,
    memberHeaders: [headers, ...colleagueHeaders],
    bankAccountId: account.id,
    supplierId: await addSupplier(api, { id: random.drawUuid() }),
    productIds: await addRecords("product", PRODUCT_COUNT, (child) =>
      addStockedProduct(api, child),
    ),
    stores: await addRecords("store", STORE_COUNT, (child) => addLinkedStore(api, child)),
  };
}
