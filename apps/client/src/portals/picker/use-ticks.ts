import type { CargoLine } from "@iom/core/contract/deliveries";
import { use, useEffect, useState } from "react";
import { runAction } from "../../ui/action";
import { getCopyKey, readCopy, writeCopy } from "../offline-query";
import { LinkTokenContext } from "../portal-api";

export interface Tick {
  qty: number;
  /** Why `qty` is short. */
  reason: string | null;
}

export interface Ticks {
  getTick: (line: CargoLine) => Tick | undefined;
  setTick: (line: CargoLine, tick: Tick | undefined) => void;
}

type TicksByLine = Record<string, Tick | undefined>;

/** With the quantity, so that a line that the office changes is no longer ticked. */
function getLineKey({ id, qty }: CargoLine): string {
  return `${id} ${qty}`;
}

/** The picker's ticks, kept on the device until the order is validated. Null while they load. */
export function useTicks(): Ticks | null {
  const key = getCopyKey(use(LinkTokenContext), "ticks");
  const [ticks, setTicks] = useState<TicksByLine | null>(null);
  useEffect(() => void readCopy<TicksByLine>(key).then((stored) => setTicks(stored ?? {})), [key]);
  if (!ticks) return null;

  return {
    getTick: (line) => ticks[getLineKey(line)],
    setTick(line, tick) {
      const changed = { ...ticks, [getLineKey(line)]: tick };
      setTicks(changed);
      void runAction(() => writeCopy(key, changed));
    },
  };
}
