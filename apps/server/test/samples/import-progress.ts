import { randomUUID } from "node:crypto";
import {
  addContainer,
  addFile,
  addImport,
  addSupplierCredit,
  addSupplierPayment,
  getDate,
} from "../support/builders";
import { addBilledShipment, COST_FIELDS } from "./buying";

const PAYMENT_FIELDS = { paidOn: getDate(), amount: "30", fee: "5" };
const CREDIT_FIELDS = { creditedOn: getDate(), amount: "20", label: "Breakage" };

async function addPaidImport(api) {
  const importId = await addImport(api);
  return {
    importId,
    paymentId: await addSupplierPayment(api, importId, "10"),
    creditId: await addSupplierCredit(api, importId, "10"),
  };
}

async function prepareFileLink(api) {
  return { importId: await addImport(api), fileKey: await addFile(api) };
}

async function addFileLink(api) {
  const link = await prepareFileLink(api);
  await api.attachImportFile(link);
  return link;
}

function addDueContainer(api) {
  return addContainer(api, [], { typedEta: getDate(5) });
}

async function addPortAlert(api) {
  await addDueContainer(api);
  await api.runDailyChecks({});
  const [{ id }] = await api.listPortAlerts({});
  return { id };
}

export const importProgressSamples = {
  correctImportStage: async (api) => ({
    id: await addImport(api),
    status: "quoted",
    reachedOn: getDate(-3),
  }),
  cancelImport: async (api) => ({ id: await addImport(api) }),
  reopenImport: async (api) => api.cancelImport({ id: await addImport(api) }),
  async splitImport(api) {
    const id = await addImport(api);
    const [lot] = await api.listLots({ importId: id });
    return { id, containerId: await addContainer(api, []), lines: [{ lotId: lot.id, qty: 10 }] };
  },
  async removeFromContainer(api) {
    const { importId, containerId } = await addBilledShipment(api);
    return { id: importId, containerId };
  },

  listImportFiles: async (api) => ({ importId: (await addFileLink(api)).importId }),
  attachImportFile: prepareFileLink,
  detachImportFile: addFileLink,

  getImportBalance: async (api) => ({ id: (await addPaidImport(api)).importId }),
  createSupplierPayment: async (api) => ({
    id: randomUUID(),
    importId: await addImport(api),
    proofFileKey: await addFile(api, { kind: "proof" }),
    ...PAYMENT_FIELDS,
  }),
  updateSupplierPayment: async (api) => ({
    id: (await addPaidImport(api)).paymentId,
    version: 1,
    ...PAYMENT_FIELDS,
  }),
  deleteSupplierPayment: async (api) => ({ id: (await addPaidImport(api)).paymentId }),
  createSupplierCredit: async (api) => ({
    id: randomUUID(),
    importId: await addImport(api),
    ...CREDIT_FIELDS,
  }),
  updateSupplierCredit: async (api) => ({
    id: (await addPaidImport(api)).creditId,
    version: 1,
    ...CREDIT_FIELDS,
  }),
  deleteSupplierCredit: async (api) => ({ id: (await addPaidImport(api)).creditId }),

  compareCustomsSplits: async (api) => ({
    containerId: (await addBilledShipment(api)).containerId,
    ...COST_FIELDS,
  }),
  listRates: (api) => addImport(api, { currency: "CNY" }).then(() => ({ date: getDate() })),
  async deleteRate(api) {
    const request = { currency: "USD", date: getDate() };
    await api.setRate({ ...request, rate: "0.9" });
    return request;
  },
  importEcbRates: () => ({ bytes: new TextEncoder().encode("Date,USD,\n2026-04-13,1.25,\n") }),

  getTracking: async (api) => ({ id: await addDueContainer(api) }),
  runDailyChecks: (api) => addDueContainer(api).then(() => ({})),
  listPortAlerts: (api) => addPortAlert(api).then(() => ({})),
  dismissPortAlert: addPortAlert,
};
