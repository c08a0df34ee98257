import { expectNoLeakToMembers, READ_RIGHT_SETS, test } from "./compare-twins";

const rightSets = READ_RIGHT_SETS.filter((rights) => rights.includes("cash"));

test.for(rightSets.map((readRights) => ({ readRights })))(
  "a member with $readRights learns nothing that needs another right",
  ({ readRights }, { server, samples }) => expectNoLeakToMembers({ server, samples }, readRights),
);
