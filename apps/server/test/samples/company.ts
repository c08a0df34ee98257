import { randomUUID } from "node:crypto";
import {
  addContainer,
  addFile,
  addInvoice,
  addStockedProduct,
  getDate,
  PDF_BYTES,
} from "../support/builders";
import { addLogo } from "../support/sales-builders";

export const companySamples = {
  setLanguage: () => ({ language: "fr" }),
  setMemberName: () => ({ name: "Camille Roux" }),
  getCompany: () => ({}),
  updateCompany: async (api) => ({ ...(await api.getCompany({})), name: "Renamed" }),
  updateLegalDetails: async (api) => ({
    ...(await api.getCompany({})),
    legalForm: "SAS",
    logoFileKey: await addLogo(api),
  }),
  uploadFile: () => ({ key: randomUUID(), kind: "proforma", name: "a.pdf", bytes: PDF_BYTES }),
  downloadFile: async (api) => ({ key: await addFile(api) }),
  async getDashboard(api) {
    const productId = await addStockedProduct(api, 10, "1", { threshold: 50 });
    await addInvoice(api, [{ productId, qty: 1 }]);
    await addContainer(api, [], { typedEta: getDate(3) });
    return {};
  },
};
