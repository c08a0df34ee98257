import type { ReactNode } from "react";
import { View } from "react-native";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";

interface StoreSubtitleProps {
  storeName: string;
  status: ReactNode;
}

/** The subtitle of an order or a sales document. A long name is truncated, and the status is not. */
export function StoreSubtitle({ storeName, status }: StoreSubtitleProps): ReactNode {
  return (
    <Row gap="md">
      <Text color="textMuted" numberOfLines={1}>
        {storeName}
      </Text>
      <View>{status}</View>
    </Row>
  );
}
