import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "./icon";
import { CircleAlertIcon, CircleCheckIcon, InfoIcon, TriangleAlertIcon } from "./icons";
import { Row, Stack } from "./stack";
import { Text, TextOrNode } from "./text";
import { RADIUS, SPACE, useTheme, type Tone } from "./theme";

const ICONS = {
  info: InfoIcon,
  success: CircleCheckIcon,
  warning: TriangleAlertIcon,
  danger: CircleAlertIcon,
};

interface BannerProps {
  tone: Tone;
  title: string;
  children?: ReactNode;
}

export function Banner({ tone, title, children }: BannerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      role={tone === "danger" ? "alert" : "note"}
      gap="md"
      align="flex-start"
      style={{ padding: SPACE.md, borderRadius: RADIUS, backgroundColor: colors[`${tone}Surface`] }}
    >
      <View style={{ paddingTop: 2 }}>
        <Icon shape={ICONS[tone]} color={tone} />
      </View>
      <Stack gap="xs" grow>
        <Text variant="strong" color={tone}>
          {title}
        </Text>
        {Boolean(children) && (
          <Stack gap="sm">
            <TextOrNode>{children}</TextOrNode>
          </Stack>
        )}
      </Stack>
    </Row>
  );
}
