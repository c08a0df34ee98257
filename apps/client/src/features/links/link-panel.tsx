import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useDisabledReason } from "../../data/member";
import { writes } from "../../data/writes";
import { CAN_SHARE_URL, shareUrl } from "../../platform/share-url";
import type { Action } from "../../ui/action";
import { Button } from "../../ui/button";
import { useConfirm } from "../../ui/confirm";
import { CopyIcon, ExternalLinkIcon, Link2OffIcon, Share2Icon } from "../../ui/icons";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { createStyles, RADIUS, SPACE } from "../../ui/theme";
import { showToast } from "../../ui/toast";

interface LinkPanelProps {
  id: string;
  url: string;
  /** Besides those that every link has. */
  actions?: readonly Action[];
}

/** A portal's address, with the actions to copy, share, open and revoke it. */
export function LinkPanel({ id, url, actions }: LinkPanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const askConfirmation = useConfirm();
  const disabledReason = useDisabledReason("revokeLink");

  async function copyLink(): Promise<void> {
    const isCopied = await setStringAsync(url);
    showToast({ text: t(isCopied ? "links.copied" : "links.notCopied") });
  }

  async function revokeLink(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("links.revokeTitle"),
      message: t("links.revokeMessage"),
      confirmLabel: t("links.revoke"),
      isDestructive: true,
    });
    if (isConfirmed) await writes.revokeLink({ id });
  }

  return (
    <Stack gap="sm">
      <Text selectable numberOfLines={1} style={styles.url}>
        {url}
      </Text>
      <Row wrap gap="sm" align="flex-start">
        <Button label={t("links.copy")} icon={CopyIcon} onPress={copyLink} />
        {CAN_SHARE_URL && (
          <Button label={t("links.share")} icon={Share2Icon} onPress={() => shareUrl(url)} />
        )}
        <Button
          label={t("links.open")}
          icon={ExternalLinkIcon}
          onPress={() => Linking.openURL(url)}
        />
        {actions?.map((action) => (
          <Button key={action.label} {...action} />
        ))}
        <Button
          variant="quiet"
          label={t("links.revoke")}
          icon={Link2OffIcon}
          isDestructive
          disabledReason={disabledReason}
          onPress={revokeLink}
        />
      </Row>
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  url: { padding: SPACE.md, borderRadius: RADIUS, backgroundColor: colors.surface },
}));
