import { addContainer, addFile, addImport, addSupplier, getDate } from "../support/builders";

export const documentSamples = {
  getSupplierDirectory: (api) =>
    addSupplier(api, { account: { accountNumber: "123456" } }).then(() => ({})),
  updateImport: async (api) => ({
    ...(await api.getImport({ id: await addImport(api) })),
    packingListFileKeys: [await addFile(api)],
  }),
  applyBillOfLading: async (api) => ({
    importId: await addImport(api),
    containerId: await addContainer(api, []),
    fileKey: await addFile(api, { kind: "shipping_document" }),
    containers: [{ number: null }],
    vesselName: "Heron",
    eta: getDate(30),
  }),
};
