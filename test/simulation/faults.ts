import { setImmediate } from "node:timers/promises";
import type { NetworkFault } from "./network";
import type { Random } from "./random";
import type { World } from "./world";

export interface Fault {
  /** How many times it is drawn for each company. */
  weight: number;
  /** For a fault that leaves caches cold: it is injected once in this many companies, from the first. */
  companyInterval?: number;
  /** Must not overlap another such fault: a server refuses to start without its database. */
  isExclusive?: boolean;
  /** Calls `onEffect` when the fault takes effect, which may be later, or never. */
  inject(world: World, random: Random, onEffect: () => void): unknown;
}

function defineNetworkFault(name: NetworkFault["name"], maximumCount: number): Fault {
  return {
    weight: 16,
    inject({ devices }, random, onEffect) {
      const faults = Array(random.drawInteger(1, maximumCount)).fill({ name, onEffect });
      random.drawItem(devices).network.pendingFaults.push(...faults);
    },
  };
}

function defineCommitFault(isDelivered: boolean): Fault {
  return {
    weight: 4,
    isExclusive: true,
    inject: ({ cluster }, _random, onCut) => cluster.proxy.cutNextCommit({ isDelivered, onCut }),
  };
}

export const faults: Record<string, Fault> = {
  loseRequest: defineNetworkFault("loseRequest", 4),
  loseReply: defineNetworkFault("loseReply", 2),
  repeatRequest: defineNetworkFault("repeatRequest", 2),
  delayRequest: defineNetworkFault("delayRequest", 2),

  cutBeforeCommit: defineCommitFault(false),
  cutAfterCommit: defineCommitFault(true),

  restartDevice: {
    weight: 16,
    async inject({ devices }, random, onEffect) {
      const device = random.drawItem(devices);
      // Lets the storage writes under way finish, since the old outbox cannot really be killed.
      await setImmediate();
      if (device.storage.size > 0) onEffect();
      device.restart();
    },
  },

  killServer: {
    weight: 1,
    companyInterval: 4,
    isExclusive: true,
    async inject({ cluster }, random, onEffect) {
      const server = random.drawItem(cluster.servers);
      await server.kill();
      onEffect();
      cluster.proxy.cancelCuts();
      await server.start();
    },
  },

  terminateBackends: {
    weight: 1,
    companyInterval: 4,
    isExclusive: true,
    async inject({ cluster }, _random, onEffect) {
      if ((await cluster.terminateBackends()) > 0) onEffect();
    },
  },

  refuseConnections: {
    weight: 1,
    companyInterval: 4,
    isExclusive: true,
    async inject({ cluster }, random, onEffect) {
      await cluster.proxy.refuseConnections(random.drawInteger(100, 800));
      onEffect();
    },
  },

  refuseMail: {
    weight: 4,
    inject({ cluster, company }, random, onEffect) {
      const { email } = random.drawItem(company.stores);
      cluster.inbox.failDeliveries(email, random.drawItem([1, 3, 40]), onEffect);
    },
  },
};
