import type { ReactNode } from "react";
import { Section } from "../section";
import type { DownloadRequest } from "./use-download";
import { useExport } from "./use-export";

interface DownloadSectionProps {
  title: string;
  request: DownloadRequest;
  isPadded?: boolean;
  children: ReactNode;
}

/** A section that describes a file, with the action that downloads it. */
export function DownloadSection({ request, ...section }: DownloadSectionProps): ReactNode {
  const { action, dialog } = useExport({ title: section.title, request });
  return (
    <>
      <Section action={action} {...section} />
      {dialog}
    </>
  );
}
