import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DownloadIcon } from "../icons";
import { Section } from "../section";
import { DownloadDialog } from "./download-dialog";
import type { DownloadRequest } from "./use-download";

interface DownloadSectionProps {
  title: string;
  request: DownloadRequest;
  isPadded?: boolean;
  children: ReactNode;
}

/** A section that describes a file, with the action that downloads it. */
export function DownloadSection({ request, ...section }: DownloadSectionProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const action = { label: t("exports.export"), icon: DownloadIcon, onPress: () => setIsOpen(true) };
  return (
    <>
      <Section action={action} {...section} />
      {isOpen && (
        <DownloadDialog title={section.title} request={request} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
