import { getDate } from "../../../apps/server/test/support/builders";
import { SIGNATURE } from "../../../apps/server/test/support/round-builders";
import type { Actions } from "./action";

/** The order lines on open stops, each with the token of its round's link. */
function selectCargo(linkKind: string, condition: string) {
  return `
    select token, stop_id, store_order_id, line.id as line_id
    from planned_orders
    join links using (round_id)
    join store_order_lines line using (store_order_id)
    join store_orders on store_orders.id = store_order_id
    where links.kind = '${linkKind}' and outcome is null and ${condition}
    order by store_orders.seq, line.position`;
}

export const roundActions: Actions = {
  planRound: {
    weight: 22,
    insertsInto: "rounds",
    buildInput: ({ random }) => ({
      id: random.drawUuid(),
      date: getDate(),
      departureTime: "08:00",
      unloadMinutes: 15,
    }),
  },

  publishRound: {
    weight: 36,
    buildInput: ({ drawRow }) =>
      drawRow(
        "select distinct round_id as id from planned_orders where round_status = 'draft' order by id",
      ),
  },

  validatePick: {
    weight: 50,
    role: "picker",
    async buildInput({ random, drawRow }) {
      const cargo = await drawRow(
        selectCargo("picker", "round_status = 'published' and status = 'confirmed'"),
      );
      const shortLine = { lineId: cargo.line_id, qty: random.drawInteger(3, 5), reason: "Crushed" };
      const lines = random.drawBoolean(30) ? [shortLine] : [];
      return { token: cargo.token, orderId: cargo.store_order_id, lines };
    },
  },

  startRound: {
    weight: 26,
    role: "driver",
    async buildInput({ drawRow }) {
      const { token } = await drawRow(selectCargo("driver", "round_status = 'published'"));
      return { token, startedAt: new Date().toISOString() };
    },
  },

  endStop: {
    weight: 40,
    role: "driver",
    async buildInput({ random, drawRow }) {
      const cargo = await drawRow(selectCargo("driver", "round_status = 'active'"));
      const outcome = random.drawItem(["delivered", "delivered", "partly_delivered", "refused"]);
      const shortLine = { lineId: cargo.line_id, qty: random.drawInteger(1, 2) };
      return {
        token: cargo.token,
        stopId: cargo.stop_id,
        outcome,
        endedAt: new Date().toISOString(),
        signerName: "Inès Marchal",
        signature: SIGNATURE,
        lines: outcome === "partly_delivered" ? [shortLine] : [],
      };
    },
  },
};
