import { useLinkProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Text } from "../ui/text";
import { SPACE, useTheme } from "../ui/theme";
import { Touchable, type TouchableProps } from "../ui/touchable";
import type { Destination } from "./routes";
import { createOpenAction } from "./use-navigator";

/** In a browser this is a real anchor, which can be opened in a new tab. */
export function Link({ to, ...props }: TouchableProps & { to: Destination }): ReactNode {
  const linkProps = useLinkProps({ action: createOpenAction(to, useTheme()) });
  return <Touchable {...linkProps} {...props} />;
}

export function TextLink({ to, children }: { to: Destination; children: string }): ReactNode {
  return (
    <Link to={to} feedback="fade" hitSlop={SPACE.md} style={{ maxWidth: "100%" }}>
      <Text align="right" style={{ textDecorationLine: "underline" }}>
        {children}
      </Text>
    </Link>
  );
}
