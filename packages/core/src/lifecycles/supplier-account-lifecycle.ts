import { Lifecycle } from "./lifecycle";

export const supplierAccountLifecycle = new Lifecycle(["pending", "approved", "retired"], {
  approve: { from: ["pending"], to: "approved" },
  retire: { from: ["pending", "approved"], to: "retired" },
});
