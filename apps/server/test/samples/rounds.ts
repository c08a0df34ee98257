import { randomUUID } from "node:crypto";
import { addStore, getDate } from "../support/builders";
import { addStoreLink } from "../support/order-builders";
import {
  addActiveRound,
  addDraftRound,
  addPublishedRound,
  addStopOrders,
  buildStopReport,
  DEPOT_PIN,
} from "../support/round-builders";

const ROUND_FIELDS = { departureTime: "09:30", unloadMinutes: 10 };

const prepareDraft = async (api) => ({ id: (await addDraftRound(api)).id });
const preparePublished = async (api) => ({ id: (await addPublishedRound(api)).id });

async function addDeliveredStop(api) {
  const round = await addActiveRound(api);
  await api.endStop(buildStopReport(round, 0));
  return round.stops[0];
}

const prepareDelivery = async (api) => ({ orderId: (await addDeliveredStop(api)).orderId });

async function prepareStoreDelivery(api) {
  const { storeId, orderId } = await addDeliveredStop(api);
  return { orderId, token: (await addStoreLink(api, storeId)).token };
}

export const roundSamples = {
  listStorePlaces: (api) => addStore(api).then(() => ({})),
  getPlace: async (api) => ({ storeId: await addStore(api) }),
  setPin: async (api) => ({ storeId: await addStore(api), ...DEPOT_PIN }),

  getRoundDay: (api) => addDraftRound(api).then(() => ({ date: getDate() })),
  getRound: prepareDraft,
  planRound: (api) =>
    addStopOrders(api).then(() => ({ id: randomUUID(), date: getDate(), ...ROUND_FIELDS })),
  updateRound: async (api) => ({ ...(await prepareDraft(api)), version: 1, ...ROUND_FIELDS }),
  async reorderStops(api) {
    const { id, stops } = await addDraftRound(api, ["A", "B"]);
    return { id, storeIds: [stops[1].storeId, stops[0].storeId] };
  },
  optimizeRound: prepareDraft,
  addStop: async (api) => ({
    ...(await prepareDraft(api)),
    storeId: (await addStopOrders(api))[0].storeId,
  }),
  async removeStop(api) {
    const { id, stops } = await addDraftRound(api);
    return { id, storeId: stops[0].storeId };
  },
  publishRound: prepareDraft,
  endRound: async (api) => ({ id: (await addActiveRound(api)).id }),
  deleteRound: preparePublished,
  listRoundLinks: preparePublished,
  replaceRoundLink: async (api) => ({ ...(await preparePublished(api)), kind: "driver" }),

  getPickList: async (api) => ({ token: (await addPublishedRound(api)).picker.token }),
  async validatePick(api) {
    const { picker, stops } = await addPublishedRound(api);
    return { token: picker.token, orderId: stops[0].orderId, lines: [] };
  },
  getDriverRound: async (api) => ({ token: (await addPublishedRound(api)).driver.token }),
  startRound: async (api) => ({
    token: (await addPublishedRound(api)).driver.token,
    startedAt: new Date().toISOString(),
  }),
  endStop: async (api) => buildStopReport(await addActiveRound(api), 0),
  reportPosition: async (api) => ({
    token: (await addActiveRound(api)).driver.token,
    position: DEPOT_PIN,
  }),
  getStoreDelivery: prepareStoreDelivery,
  downloadStoreDeliveryNote: prepareStoreDelivery,
  getDelivery: prepareDelivery,
  downloadDeliveryNote: prepareDelivery,
};
