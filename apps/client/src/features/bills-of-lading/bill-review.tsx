import { useState, type ReactNode } from "react";
import type { FieldPath } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { createUpload, writes } from "../../data/writes";
import type { RouteParams } from "../../navigation/routes";
import { useScreenPosition } from "../../navigation/use-screen-position";
import { FormScreen } from "../../ui/form/form-screen";
import { useFieldEdits } from "../../ui/form/use-field-edits";
import { useForm } from "../../ui/form/use-form";
import { showToast } from "../../ui/toast";
import { CaptureFailure } from "../documents/capture-failure";
import type { Capture } from "../documents/capture-flow";
import { getAttachment } from "../documents/read-document";
import { ReviewLayout } from "../documents/review-layout";
import { writeWithUploads } from "../documents/write-with-uploads";
import { BillContainers, type BillTarget } from "./bill-containers";
import { BillFields, startBillReview, type BillValues } from "./bill-values";
import { VoyageFields } from "./voyage-fields";

interface BillReviewProps {
  capture: Capture;
  params: RouteParams["BillOfLading"];
  target: BillTarget | null;
}

/** Nothing reaches the server, not even the file, until the bill of lading is confirmed. */
export function BillReview({ capture, params, target }: BillReviewProps): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useScreenPosition();
  const [{ values, evidence }] = useState(() =>
    startBillReview(capture.document, target?.currentNumber ?? null),
  );
  const form = useForm({
    schema: BillFields,
    initialValues: values,
    async onSubmit(fields) {
      const attachment = getAttachment(capture.document);
      const outcome = await writeWithUploads(
        attachment ? [createUpload("shipping_document", attachment)] : [],
        (uploads) =>
          writes.applyBillOfLading(
            {
              ...fields,
              importId: params?.importId,
              containerId: params?.containerId,
              fileKey: uploads[0]?.key,
            },
            uploads,
          ),
      );
      goBack();
      if (outcome === "saved")
        showToast({ text: t("billsOfLading.saved", { count: fields.containers.length }) });
    },
  });
  const { control } = form;

  /** A container's field is named by its index in the form, and by its `rowId` in the evidence. */
  function listContainerFields(): { name: string; rowId?: string | null }[] {
    return (form.getValues("containers") ?? []).map(({ rowId }, index) => ({
      name: `containers.${index}.number`,
      rowId,
    }));
  }

  function focusField(fieldId: string): void {
    const name = listContainerFields().find((field) => field.rowId === fieldId)?.name ?? fieldId;
    form.setFocus(name as FieldPath<BillValues>);
  }

  useFieldEdits(form, (name) =>
    evidence.clearDoubt(listContainerFields().find((field) => field.name === name)?.rowId ?? name),
  );

  return (
    <FormScreen
      title={t("billsOfLading.reviewTitle")}
      subtitle={capture.document?.name}
      form={form}
      submitAction={{ label: t("billsOfLading.confirm") }}
      actions={[{ label: t("common.cancel"), onPress: goBack }]}
      isFullWidth
      isFixed
    >
      <ReviewLayout evidence={evidence} onFocusField={focusField}>
        <CaptureFailure capture={capture} control={control} />
        <BillContainers control={control} target={target} />
        <VoyageFields control={control} />
      </ReviewLayout>
    </FormScreen>
  );
}
