import { HOUR_MS } from "@iom/core/dates";
import { LIMITS } from "@iom/core/limits";
import type { Job } from "../../jobs/job";
import { NO_POSITION } from "./advance-round";

/** For rounds that nobody ended. */
export const purgePositionsJob: Job = {
  name: "purge-positions",
  retryCount: 3,
  schedule: "37 * * * *",
  async run({ database, ports }) {
    const cutoff = new Date(ports.clock.now().getTime() - LIMITS.positionHours * HOUR_MS);
    await database
      .updateTable("rounds")
      .set(NO_POSITION)
      .where("driverLocatedAt", "<", cutoff)
      .execute();
  },
};
