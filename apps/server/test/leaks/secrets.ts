/**
 * What a viewer may be cleared to read, each in two versions. `suppliers` stands for membership:
 * every member may know the suppliers, and no link may.
 */
const SECRETS = {
  purchasePrices: {
    mugPrice: ["7.3917", "2.8461"],
    bowlPrice: ["3.6428", "8.1753"],
    mouldCharge: ["431.87", "918.24"],
    supplierCredit: ["57.93", "184.62"],
    depositPct: ["31.75", "42.65"],
    proformaText: ["ProformaAlpha", "ProformaOmega"],
  },
  costs: {
    freight: ["2817.39", "1463.58"],
    customs: ["693.47", "1752.86"],
    customsVat: ["86.19", "137.42"],
    freightEstimate: ["1938.71", "3274.16"],
    dailyCharge: ["118.37", "92.64"],
    billText: ["BillAlpha", "BillOmega"],
  },
  landedCost: {
    openingCost: ["5.2739", "9.6184"],
    assumedFreight: ["173.86", "294.53"],
    assumedContainerCost: ["4728.19", "3591.64"],
    assumedMarginPct: ["37.83", "53.19"],
    assumedSellingPrice: ["18.4736", "21.9358"],
  },
  cash: {
    storePayment: ["126.53", "371.28"],
    storeTransfer: ["214.79", "163.94"],
    supplierTransfer: ["1284.6", "2173.2"],
    unmatchedDebit: ["847.31", "539.67"],
    bankText: ["BankAlpha", "BankOmega"],
  },
  supplierPayments: {
    typedDeposit: ["764.38", "1529.83"],
  },
  cashCalendar: {
    typedBalance: ["48213.76", "19754.38"],
    weeklyOutgoings: ["1647.29", "2381.53"],
    feesPerM3: ["27.83", "41.96"],
  },
  suppliers: {
    supplierName: ["FactoryAlpha", "FactoryOmega"],
    importRef: ["PIALPHA", "PIOMEGA"],
  },
};

export type Clearance = keyof typeof SECRETS;

export const ALL_CLEARANCES = Object.keys(SECRETS) as Clearance[];

/** One secret of each clearance. */
export const SEARCH_TERMS = Object.values(SECRETS).map((secrets) => Object.values(secrets)[0][0]);

/** Written out here, so that the test does not take the rule from the code under test. */
export function listMemberClearances(rights: string[]): Clearance[] {
  const hasRights = (...required: string[]) => required.every((right) => rights.includes(right));
  const isCleared = {
    purchasePrices: hasRights("purchasePrices"),
    costs: hasRights("costs"),
    landedCost: hasRights("purchasePrices", "costs"),
    cash: hasRights("cash"),
    supplierPayments: hasRights("purchasePrices", "cash"),
    cashCalendar: hasRights("purchasePrices", "costs", "cash"),
    suppliers: true,
  };
  return ALL_CLEARANCES.filter((clearance) => isCleared[clearance]);
}

/** The first version of what `clearances` cover, and the second version of the rest. */
export function selectSecrets(clearances: Clearance[]): Record<string, string> {
  const entries = ALL_CLEARANCES.flatMap((clearance) => {
    const index = clearances.includes(clearance) ? 0 : 1;
    return Object.entries(SECRETS[clearance]).map(([name, versions]) => [name, versions[index]]);
  });
  return Object.fromEntries(entries);
}

/** The secrets of `clearances` that occur in `text`, in French or English number notation. */
export function findSecrets(text: string, clearances: Clearance[]) {
  const removeSeparators = (value: string) => value.replace(/(?<=\d)[.,\s](?=\d)/g, "");
  const compactText = removeSeparators(text);
  return clearances
    .flatMap((clearance) => Object.values(SECRETS[clearance]).flat())
    .filter((secret) => compactText.includes(removeSeparators(secret)));
}
