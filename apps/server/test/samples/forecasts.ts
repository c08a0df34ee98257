import {
  addContainer,
  addImport,
  addProduct,
  addStockedProduct,
  addSupplier,
  getDate,
} from "../support/builders";

async function addContainerInPort(api) {
  return { id: await addContainer(api, [await addImport(api)], { arrivedOn: getDate(-3) }) };
}

export const forecastSamples = {
  async listPortCountdowns(api) {
    await addContainerInPort(api);
    return {};
  },
  getPortCountdown: addContainerInPort,
  setPortTerms: async (api) => ({
    ...(await addContainerInPort(api)),
    freeDays: 7,
    dailyCharge: "85",
  }),
  setPortPapers: async (api) => ({ ...(await addContainerInPort(api)), hasPapers: true }),
  setPortPickup: async (api) => ({ ...(await addContainerInPort(api)), pickupOn: getDate(1) }),
  setPortExit: async (api) => ({ ...(await addContainerInPort(api)), leftPortOn: getDate() }),
  getProductForecast: async (api) => ({ id: await addStockedProduct(api, 10) }),
  setMonthlySales: async (api) => ({ id: await addProduct(api), monthlySales: 300 }),
  getLeadTime: async (api) => ({ id: await addSupplier(api) }),
  setLeadTime: async (api) => ({ id: await addSupplier(api), leadDays: 75 }),
  async getCashCalendar(api) {
    await addContainerInPort(api);
    return {};
  },
  setCashBalance: () => ({ balance: "12000", balanceOn: getDate() }),
  setCashAssumptions: () => ({ weeklyOutgoings: "900", balanceAdvanceDays: 7, freightPerM3: "60" }),
};
