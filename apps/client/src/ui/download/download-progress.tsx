import type { TableFormat } from "@iom/core/contract/exports";
import { AppError } from "@iom/core/errors";
import { toDecimal } from "@iom/core/money/decimal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { Banner } from "../banner";
import { Button } from "../button";
import { describeError } from "../describe-error";
import { Row, Stack } from "../stack";
import { Caption, Text } from "../text";
import { useTheme } from "../theme";
import { showToast } from "../toast";
import { useFormatter } from "../use-formatter";
import { useDownload, type DownloadRequest } from "./use-download";

const BYTES_PER_MEGABYTE = 1_000_000;
const MIN_SHOWN_BYTE_COUNT = BYTES_PER_MEGABYTE / 10;

interface DownloadProgressProps {
  request: DownloadRequest;
  format: TableFormat | null;
  onRetry: () => void;
  onClose: () => void;
}

export function DownloadProgress({
  request,
  format,
  onRetry,
  onClose,
}: DownloadProgressProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { byteCount, error } = useDownload(request, format, (name) => {
    onClose();
    showToast({ text: t("exports.done", { name }) });
  });

  if (error) {
    const cause = error instanceof AppError ? describeError(error) : t("exports.interrupted");
    return (
      <>
        <Banner tone="danger" title={t("exports.nothingSaved")}>
          {cause}
        </Banner>
        <Button variant="primary" label={t("common.retry")} onPress={onRetry} />
      </>
    );
  }

  const megabytes = formatter.formatNumber(toDecimal(byteCount).div(BYTES_PER_MEGABYTE), 1, 1);
  return (
    <>
      <Row gap="lg">
        <ActivityIndicator aria-label={t("common.loading")} color={colors.text} />
        <Stack grow>
          <Text variant="strong">
            {byteCount < MIN_SHOWN_BYTE_COUNT
              ? t("exports.preparing")
              : t("exports.received", { megabytes })}
          </Text>
          <Caption>{t("exports.keepOpen")}</Caption>
        </Stack>
      </Row>
      <Button label={t("common.cancel")} onPress={onClose} />
    </>
  );
}
