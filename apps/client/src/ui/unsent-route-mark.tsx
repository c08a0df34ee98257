import { useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useObservable } from "../data/use-observable";
import { outboxEntries } from "../data/writes";
import { UnsentMark } from "./unsent-mark";

/** Flags a record's screen while a change to that record, or to a part of it, is unsent. */
export function UnsentRouteMark(): ReactNode {
  const { id }: { id?: string } = useRoute().params ?? {};
  const isUnsent = useObservable(outboxEntries).some(({ input, origin, isAwaited }) => {
    const citedValues = [...Object.values(input), origin?.source.input.id];
    return id !== undefined && !isAwaited && citedValues.includes(id);
  });
  return <UnsentMark record={{ isUnsent }} />;
}
