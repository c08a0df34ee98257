import { use, type ReactNode } from "react";
import type { ColumnLayout } from "../list/columns";
import { Stack } from "../stack";
import { TextOrNode } from "../text";
import { useTheme } from "../theme";
import { FieldFrame, IsInTableContext } from "./field";

/** A read-only value in a line editor, aligned with the fields beside it. */
export function ComputedCell({
  title,
  align,
  children,
}: ColumnLayout & { children: ReactNode }): ReactNode {
  const { controlHeight } = useTheme();
  const isInTable = use(IsInTableContext);
  return (
    <FieldFrame label={title} error={undefined}>
      <Stack
        justify="center"
        style={isInTable && { minHeight: controlHeight, alignItems: align && "flex-end" }}
      >
        <TextOrNode>{children}</TextOrNode>
      </Stack>
    </FieldFrame>
  );
}
