import type { BankLineDetails } from "@iom/core/contract/bank-lines";
import { FILE_KINDS } from "@iom/core/file-kinds";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../../data/member";
import { createUpload, writes } from "../../data/writes";
import { pickFiles } from "../../platform/pick-files";
import { Button } from "../../ui/button";
import { DownloadIcon, PaperclipIcon } from "../../ui/icons";
import { Section } from "../../ui/section";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";
import { FileLink } from "../files/file-link";
import { useJobPolling } from "./use-job-polling";

export function LineProof({ line }: { line: BankLineDetails }): ReactNode {
  const { id, proofStatus, proofFile } = line;
  const { t } = useTranslation();
  const disabledReason = useDisabledReason("fetchBankProof");
  useJobPolling(proofStatus === "pending");

  async function uploadProof(): Promise<void> {
    const [file] = await pickFiles({ contentTypes: FILE_KINDS.proof.contentTypes });
    if (!file) return;
    const upload = createUpload("proof", file);
    await writes.attachBankProof({ id, fileKey: upload.key }, [upload]);
  }

  if (proofStatus === "stored") {
    return (
      <Section
        title={t("bank.proof.title")}
        action={{ label: t("bank.proof.replace"), onPress: uploadProof }}
      >
        {proofFile && <FileLink label={t("supplierPayments.proof")} file={proofFile} />}
      </Section>
    );
  }

  const hasFailed = proofStatus === "failed";
  return (
    <Section title={t("bank.proof.title")} isPadded>
      <Text color={hasFailed ? "warning" : "textMuted"}>{t(`bank.proof.${proofStatus}`)}</Text>
      <Row gap="sm" align="flex-start" wrap>
        {(hasFailed || proofStatus === "available") && (
          <Button
            label={t(hasFailed ? "common.retry" : "bank.proof.fetch")}
            icon={DownloadIcon}
            disabledReason={disabledReason}
            onPress={() => writes.fetchBankProof({ id })}
          />
        )}
        {(hasFailed || proofStatus === "none") && (
          <Button label={t("bank.proof.upload")} icon={PaperclipIcon} onPress={uploadProof} />
        )}
      </Row>
    </Section>
  );
}
