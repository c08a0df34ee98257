import { addImport, addProduct, addSupplier } from "../support/builders";
import { addReceivedContainer } from "../support/verdict-builders";

export const verdictSamples = {
  getVerdictDefaults: async () => ({}),
  findVerdictProducts: async (api) => ({
    supplierId: await addSupplier(api),
    productIds: [await addProduct(api)],
  }),
  getImportAssumptions: async (api) => ({ id: await addImport(api) }),
  setImportAssumptions: async (api) => {
    const { id, lines } = await api.getImport({ id: await addImport(api) });
    return {
      id,
      order: { freightPerM3: "80" },
      lines: [{ importLineId: lines[0].id, sellingPrice: "3" }],
    };
  },
  getContainerPayback: async (api) => ({ id: (await addReceivedContainer(api)).id }),
};
