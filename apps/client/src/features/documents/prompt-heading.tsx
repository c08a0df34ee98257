import type { ComponentProps, ReactNode } from "react";
import { Icon } from "../../ui/icon";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";

interface PromptHeadingProps {
  icon: ComponentProps<typeof Icon>["shape"];
  title: string;
  hint: string;
}

/** What a drop zone asks for. */
export function PromptHeading({ icon, title, hint }: PromptHeadingProps): ReactNode {
  return (
    <Stack gap="sm" align="center">
      <Icon shape={icon} color="textMuted" size={32} />
      <Text variant="heading" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {hint}
      </Text>
    </Stack>
  );
}
