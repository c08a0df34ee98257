import type { ApiClient } from "@iom/core/contract/client";
import { toDecimal } from "@iom/core/money/decimal";
import { addBankAccount, buildBankLine, matchLine } from "../support/bank-builders";
import {
  addContainer,
  addCost,
  addCreditNote,
  addFile,
  addImport,
  addInvoice,
  addPayment,
  addProduct,
  addSupplier,
  addSupplierCredit,
  addSupplierPayment,
  getDate,
  receiveAll,
} from "../support/builders";
import { addDraft, USUAL_BANK } from "../support/draft-builders";
import { addLinkedStore, addOrder, submitOrder } from "../support/order-builders";
import { DEPOT_PIN, planRound, publishRound, SIGNATURE } from "../support/round-builders";
import { setLegalDetails } from "../support/sales-builders";
import { addCatalogueLink, startCount } from "../support/stock-builders";

// Fixed, because the server processes products in id order. Ids are unique per company only.
const [MUG_ID, BOWL_ID, TRAY_ID] = [1, 2, 3].map((n) => `00000000-0000-4000-8000-00000000000${n}`);

const MUG_SELLING_PRICE = "24";
const BANK_RATE = "0.9";

function addSecretFile(api: ApiClient, kind: string, text: string) {
  const bytes = new TextEncoder().encode(`%PDF-1.4\n% ${text}\n%%EOF\n`);
  return addFile(api, { kind, name: `${text}.pdf`, bytes });
}

async function seedProducts(api: ApiClient, secrets) {
  const fields = { family: "Tableware", unitsPerCarton: 10, threshold: 2000, dutyPct: "12" };
  await addProduct(api, { ...fields, id: MUG_ID, sku: "MUG", name: "Mug" });
  await addProduct(api, { ...fields, id: BOWL_ID, sku: "BOWL", name: "Bowl" });
  await addProduct(api, { ...fields, id: TRAY_ID, sku: "TRAY", name: "Tray" });
  await api.addOpeningStock({ productId: TRAY_ID, qty: 300, unitCost: secrets.openingCost });
}

async function seedAssumptions(api: ApiClient, secrets, id: string) {
  const { lines } = await api.getImport({ id });
  await api.setImportAssumptions({
    id,
    order: {
      freightPerM3: secrets.assumedFreight,
      ft40Cost: secrets.assumedContainerCost,
      targetMarginPct: secrets.assumedMarginPct,
    },
    lines: [{ importLineId: lines[0].id, sellingPrice: secrets.assumedSellingPrice }],
  });
}

/** One import at sea, one that is only quoted, and one that is received, whose id is returned. */
async function seedImports(api: ApiClient, secrets) {
  const supplierId = await addSupplier(api, { name: secrets.supplierName, account: USUAL_BANK });
  const addSecretImport = async (suffix: string, status: string) =>
    addImport(api, {
      supplierId,
      status,
      ref: secrets.importRef + suffix,
      currency: "USD",
      depositPct: secrets.depositPct,
      bank: USUAL_BANK,
      proformaFileKey: await addSecretFile(api, "proforma", secrets.proformaText),
      charges: [{ label: "Mould", amount: secrets.mouldCharge }],
      lines: [
        { productId: MUG_ID, pricedQty: "1000", unitPrice: secrets.mugPrice },
        { productId: BOWL_ID, description: "Bowl", pricedQty: "600", unitPrice: secrets.bowlPrice },
      ],
    });

  const receivedId = await addSecretImport("A", "shipped");
  const arrivedContainerId = await addContainer(api, [receivedId], {
    number: "MSKU1234565",
    vesselName: "Heron",
  });
  await addCost(api, arrivedContainerId, secrets.freight, {
    label: secrets.billText,
    fileKey: await addSecretFile(api, "bill", secrets.billText),
  });
  await addSupplierCredit(api, receivedId, secrets.supplierCredit);
  await receiveAll(api, receivedId);
  await addCost(api, arrivedContainerId, secrets.customs, {
    type: "customs",
    vatAmount: secrets.customsVat,
  });

  const shippedId = await addSecretImport("B", "shipped");
  const dueContainerId = await addContainer(api, [shippedId], { typedEta: getDate(9) });
  await addCost(api, dueContainerId, secrets.freightEstimate, { isEstimate: true });
  await api.setPortTerms({ id: dueContainerId, freeDays: 7, dailyCharge: secrets.dailyCharge });
  await addSupplierPayment(api, shippedId, secrets.typedDeposit);
  await api.runDailyChecks({});

  const quotedId = await addSecretImport("C", "quoted");
  await addDraft(api, quotedId, { amount: secrets.typedDeposit });
  await seedAssumptions(api, secrets, quotedId);
  return receivedId;
}

async function addSecretBankLine(api: ApiClient, bankAccountId: string, fields) {
  await api.importBankLines({ bankAccountId, lines: [buildBankLine(fields)] });
  const { items } = await api.listBankLines({});
  return items.find((line) => line.reference === fields.reference).id;
}

async function seedSupplierTransfers(api: ApiClient, secrets, bankAccountId, importId: string) {
  const lineId = await addSecretBankLine(api, bankAccountId, {
    reference: `${secrets.bankText} deposit`,
    amount: toDecimal(secrets.supplierTransfer).times(BANK_RATE).neg().toFixed(2),
    foreignAmount: secrets.supplierTransfer,
    foreignCurrency: "USD",
  });
  const part = { kind: "import", targetId: importId, amount: secrets.supplierTransfer };
  await matchLine(api, lineId, [part]);
  const fileKey = await addSecretFile(api, "proof", secrets.bankText);
  await api.attachBankProof({ id: lineId, fileKey });

  // Left unmatched, so that the import and the container's bills are suggested for it.
  await addSecretBankLine(api, bankAccountId, {
    reference: `${secrets.importRef}B MSKU1234565`,
    amount: `-${secrets.unmatchedDebit}`,
  });
}

/**
 * Selling prices are no secret, so they must not vary with the costs. The mug's comes from a markup
 * that is chosen to give `MUG_SELLING_PRICE`, and the others are overridden.
 */
async function setSellingPrices(api: ApiClient) {
  const [priceList] = (await api.listPriceLists({})).items;
  const { unitCost } = await api.getProduct({ id: MUG_ID });
  const markupPct = toDecimal(MUG_SELLING_PRICE).div(unitCost).minus("1").times("100").toFixed(2);
  await api.updatePriceList({ ...priceList, markupPct });
  for (const productId of [BOWL_ID, TRAY_ID]) {
    // Above the cost in one version of the secrets, and below it in the other.
    await api.setPriceOverride({ priceListId: priceList.id, productId, price: "7.5" });
  }
  return priceList.id;
}

/** Keeps the mug's price from following its cost, which a later receipt changes. */
export async function overrideMugPrice(api: ApiClient) {
  const [{ id: priceListId }] = (await api.listPriceLists({})).items;
  await api.setPriceOverride({ priceListId, productId: MUG_ID, price: MUG_SELLING_PRICE });
}

async function seedSales(api: ApiClient, secrets, bankAccountId: string, storeId: string) {
  const lines = [MUG_ID, BOWL_ID, TRAY_ID].map((productId) => ({
    productId,
    qty: 50,
    unitPrice: "7.5",
  }));
  await addInvoice(api, lines, { storeId, kind: "quote" });
  await addInvoice(api, lines, { storeId, shouldIssue: false });
  const invoiceId = await addInvoice(api, lines, { storeId });
  await addCreditNote(api, invoiceId, [{ qty: 2 }]);
  await addPayment(api, invoiceId, secrets.storePayment, { reference: secrets.bankText });

  const amount = secrets.storeTransfer;
  const lineId = await addSecretBankLine(api, bankAccountId, { reference: "Corner Shop", amount });
  await matchLine(api, lineId, [{ kind: "invoice", targetId: invoiceId, amount }]);
}

async function seedCashAssumptions(api: ApiClient, { typedBalance, weeklyOutgoings, feesPerM3 }) {
  await api.setCashBalance({ balance: typedBalance, balanceOn: getDate() });
  await api.setCashAssumptions({ weeklyOutgoings, feesPerM3 });
}

async function seedCount(api: ApiClient) {
  await api.adjustStock({ productId: MUG_ID, reason: "damaged", qty: 3 });
  const stockCountId = await startCount(api);
  await api.saveCountLine({ stockCountId, productId: BOWL_ID, countedQty: 540 });
  await api.saveCountLine({ stockCountId, productId: TRAY_ID, countedQty: 241 });
  await api.postStockCount({ id: stockCountId });
}

/** A round under way, whose first stop is delivered. */
async function seedRound(api: ApiClient, stores) {
  await api.setPin(DEPOT_PIN);
  for (const [index, { storeId, token }] of stores.entries()) {
    await api.setPin({ storeId, lat: 48.88 - index / 10, lng: 2.37 });
    await addOrder(api, { storeId, lines: [{ productId: MUG_ID, qty: 20 }] });
    await submitOrder(api, token, [{ productId: BOWL_ID, qty: 10 }]);
  }
  const { id } = await planRound(api);
  await api.reorderStops({ id, storeIds: stores.map((store) => store.storeId) });
  const { picker, driver } = await publishRound(api, id);
  const [stop] = (await api.getRound({ id })).stops;
  const now = new Date().toISOString();
  await api.startRound({ token: driver.token, startedAt: now });
  await api.endStop({
    token: driver.token,
    stopId: stop.id,
    outcome: "delivered",
    endedAt: now,
    signerName: "Inès Marchal",
    signature: SIGNATURE,
  });
  return { picker: picker.token, driver: driver.token };
}

/** Fills a company with every kind of record, built on `secrets`. Returns its link tokens by kind. */
export async function seedSecrets(api: ApiClient, secrets: Record<string, string>) {
  await setLegalDetails(api);
  const bankAccountId = await addBankAccount(api);
  await seedProducts(api, secrets);
  const receivedId = await seedImports(api, secrets);
  await seedSupplierTransfers(api, secrets, bankAccountId, receivedId);
  const priceListId = await setSellingPrices(api);

  const store = await addLinkedStore(api, { name: "Corner Shop" });
  const otherStore = await addLinkedStore(api, { name: "Market Hall", city: "Pantin" });
  await seedSales(api, secrets, bankAccountId, store.storeId);
  await seedCashAssumptions(api, secrets);
  await seedCount(api);
  return {
    ...(await seedRound(api, [store, otherStore])),
    store: store.token,
    catalogue: (await addCatalogueLink(api, priceListId)).token,
  };
}
