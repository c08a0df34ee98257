import { randomUUID } from "node:crypto";
import {
  addContainer,
  addCost,
  addFile,
  addImport,
  addProduct,
  addSupplier,
  createCode,
  getDate,
  IMPORT_LINE,
  SUPPLIER_FIELDS,
} from "../support/builders";

export const COST_FIELDS = { type: "customs", amount: "120", currency: "EUR", billedOn: getDate() };

async function prepareAccount(api) {
  return {
    id: randomUUID(),
    supplierId: await addSupplier(api),
    currency: "USD",
    accountNumber: "123456",
  };
}

async function addPendingAccount(api, { server, company }) {
  const member = await server.addMember(company, []);
  return member.api.addSupplierAccount(await prepareAccount(api));
}

export async function addBilledShipment(api) {
  const importId = await addImport(api);
  const containerId = await addContainer(api, [importId]);
  return { importId, containerId, costId: await addCost(api, containerId, "500") };
}

export const buyingSamples = {
  listSuppliers: (api) => addSupplier(api).then(() => ({})),
  getSupplier: async (api) => ({ id: await addSupplier(api) }),
  createSupplier: () => ({
    id: randomUUID(),
    ...SUPPLIER_FIELDS,
    account: { accountNumber: "123456" },
  }),
  updateSupplier: async (api) => ({
    ...SUPPLIER_FIELDS,
    id: await addSupplier(api),
    version: 1,
    name: "Renamed",
  }),
  archiveSupplier: async (api) => ({ id: await addSupplier(api), isArchived: true }),
  addSupplierAccount: prepareAccount,
  approveSupplierAccount: addPendingAccount,
  retireSupplierAccount: addPendingAccount,
  async listSupplierProducts(api) {
    const supplierId = await addSupplier(api);
    await addImport(api, { supplierId });
    return { id: supplierId };
  },

  listImports: (api) => addImport(api).then(() => ({})),
  getImport: async (api) => ({ id: (await addBilledShipment(api)).importId }),
  createImport: async (api) => ({
    id: randomUUID(),
    supplierId: await addSupplier(api),
    proformaFileKey: await addFile(api),
    ref: createCode(),
    currency: "USD",
    lines: [{ ...IMPORT_LINE, productId: await addProduct(api) }],
  }),
  setImportStage: async (api) => ({ id: await addImport(api), status: "shipped" }),
  assignContainer: async (api) => ({
    id: await addImport(api),
    containerId: await addContainer(api, []),
  }),
  listLots: async (api) => ({ importId: await addImport(api) }),
  async receiveImport(api) {
    const { importId } = await addBilledShipment(api);
    const [lot] = await api.listLots({ importId });
    return { id: randomUUID(), importId, lines: [{ lotId: lot.id, goodQty: 10 }] };
  },

  listContainers: (api) => addBilledShipment(api).then(() => ({})),
  getContainer: async (api) => ({ id: (await addBilledShipment(api)).containerId }),
  createContainer: async (api) => ({ id: randomUUID(), importId: await addImport(api) }),
  updateContainer: async (api) => ({
    id: await addContainer(api, []),
    version: 1,
    vesselName: "Heron",
  }),

  getReferenceRate: () => ({ currency: "USD", date: getDate() }),
  setRate: () => ({ currency: "USD", date: getDate(), rate: "0.9" }),
  getContainerCostSheet: async (api) => ({ id: (await addBilledShipment(api)).containerId }),
  getImportCostSheet: async (api) => ({ id: (await addBilledShipment(api)).importId }),
  createCostEntry: async (api) => ({
    id: randomUUID(),
    containerId: (await addBilledShipment(api)).containerId,
    ...COST_FIELDS,
  }),
  updateCostEntry: async (api) => ({
    id: (await addBilledShipment(api)).costId,
    version: 1,
    ...COST_FIELDS,
  }),
  deleteCostEntry: async (api) => ({ id: (await addBilledShipment(api)).costId }),
};
