import { addProduct } from "../support/builders";
import { addCatalogueLink, addPhoto } from "../support/stock-builders";

async function prepareToken(api) {
  return { token: (await addCatalogueLink(api)).token };
}

export const portalSamples = {
  getPortal: prepareToken,
  async getPortalImage(api) {
    const key = await addPhoto(api);
    await addProduct(api, { photoFileKey: key });
    return { ...(await prepareToken(api)), key };
  },
  getCatalogue: (api) => addProduct(api).then(() => prepareToken(api)),
  getCatalogueDetails: async (api) => ({ ...(await prepareToken(api)), id: await addProduct(api) }),
};
