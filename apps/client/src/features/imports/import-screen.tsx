import type { Import } from "@iom/core/contract/imports";
import { importLifecycle } from "@iom/core/lifecycles/import-lifecycle";
import { isOwed } from "@iom/core/rules/import-balance";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { isLocalOnly } from "../../data/fields";
import { useQuery } from "../../data/use-query";
import type { RouteProps } from "../../navigation/routes";
import { Amount } from "../../ui/amount";
import { Columns } from "../../ui/columns";
import { useListExport } from "../../ui/download/use-export";
import { KeyFigure, KeyFigures } from "../../ui/key-figures";
import { LoadingScreen } from "../../ui/loading-screen";
import { Screen } from "../../ui/screen";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { HistorySection } from "../audit/record-history";
import { CostSheetSection } from "../costs/cost-sheet";
import { ImportCosts } from "../costs/import-costs";
import { LandedTotalFigure } from "../costs/landed-total";
import { FactoryPhotos } from "../import-files/factory-photos";
import { ImportDocuments } from "../import-files/import-documents";
import { PhotoViewer } from "../import-files/photo-viewer";
import { useImportFiles } from "../import-files/use-import-files";
import { ImportBankCheck } from "../payment-drafts/import-bank-check";
import { ImportDraft } from "../payment-drafts/import-draft";
import { ReceivedLots } from "../receipts/received-lots";
import { SupplierPaymentDialog } from "../supplier-payments/payment-dialog";
import { SupplierPaymentsSection } from "../supplier-payments/payments-section";
import { VoyageSection } from "../tracking/voyage-section";
import { ImportVerdict } from "../verdicts/import-verdict";
import { ContainerPicker } from "./container-picker";
import { ImportContainers } from "./import-containers";
import { ImportDetails } from "./import-details";
import { ImportLines } from "./import-lines";
import { ImportStatusLabel } from "./import-status";
import { ImportTimeline } from "./import-timeline";
import { StageDialog } from "./stage-dialog";
import { UnsentImport } from "./unsent-import";
import { useImportActions, type ImportDialog, type ImportState } from "./use-import-actions";
import { useLotLocation } from "./use-lot-location";

function NextStep({ order, text }: { order: Import; text: string | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack role="group" aria-label={t("imports.nextStep")} gap="xs">
      <ImportStatusLabel status={order.status} />
      {text !== null && <Text variant="figure">{text}</Text>}
    </Stack>
  );
}

function ImportView(state: ImportState): ReactNode {
  const { order, account, lots } = state;
  const { t } = useTranslation();
  const { isWide } = useTheme();
  const costSheet = useQuery("getImportCostSheet", { id: order.id });
  const costSheetExport = useListExport("getImportCostSheet", { id: order.id });
  const files = useImportFiles(order.id);
  const getLocation = useLotLocation(order);
  const [dialog, setDialog] = useState<ImportDialog | null>(null);
  const [photoIndex, setPhotoIndex] = useState<number | null>(null);
  const actions = useImportActions(state, setDialog);

  const [firstPhoto] = files.photos;
  const isOpen = importLifecycle.allowsAction(order.status, "receive");
  const isCancelled = order.status === "cancelled";
  const isPayable = !isCancelled && isOwed(account.balance);
  const isSplit = new Set(lots.map((lot) => lot.containerId)).size > 1;
  const underwayContainer = order.containers.find((container) => container.arrivedOn === null);
  const containers = <ImportContainers order={order} action={actions.assignAction} />;

  function renderDialog(name: ImportDialog): ReactNode {
    const onClose = (): void => setDialog(null);
    if (name === "container") return <ContainerPicker importId={order.id} onClose={onClose} />;
    if (name === "payment") return <SupplierPaymentDialog {...state} onClose={onClose} />;
    return <StageDialog order={order} status={name} onClose={onClose} />;
  }

  const aside = (
    <>
      {isWide && containers}
      <FactoryPhotos files={files} onOpen={setPhotoIndex} />
      <ImportDocuments order={order} files={files} />
      <ImportDetails order={order} />
    </>
  );
  return (
    <Screen
      title={order.ref}
      subtitle={order.supplierName}
      primaryAction={actions.primaryAction}
      actions={actions.otherActions}
    >
      {(isOpen || isPayable) && <ImportBankCheck order={order} />}
      <Stack gap="lg">
        <NextStep order={order} text={actions.nextStepText} />
        <ImportTimeline
          order={order}
          photoDate={firstPhoto?.addedOn}
          onStagePress={setDialog}
          onPhotosPress={() => (firstPhoto ? setPhotoIndex(0) : files.addPhotos("library"))}
        />
      </Stack>
      <Columns aside={aside}>
        <KeyFigures>
          <KeyFigure label={t("supplierPayments.orderTotal")}>
            <Amount variant="figure" value={order.total} currency={order.currency} />
          </KeyFigure>
          {!isCancelled && <LandedTotalFigure sheet={costSheet.data} />}
        </KeyFigures>
        <ImportVerdict order={order} />
        {!isWide && containers}
        {isPayable && <ImportDraft order={order} account={account} />}
        <SupplierPaymentsSection order={order} account={account} />
        {underwayContainer && <VoyageSection container={underwayContainer} />}
        {!isCancelled && (
          <CostSheetSection
            query={costSheet}
            listExport={costSheetExport}
            getLocation={isSplit ? getLocation : undefined}
          />
        )}
        {costSheet.data && <ImportCosts importId={order.id} sheet={costSheet.data} />}
        <ImportLines order={order} />
        {!isCancelled && <ReceivedLots lots={lots} action={actions.receiveAction} />}
      </Columns>
      <HistorySection kind="imports" recordId={order.id} />
      {dialog && renderDialog(dialog)}
      {photoIndex !== null && (
        <PhotoViewer files={files} initialIndex={photoIndex} onClose={() => setPhotoIndex(null)} />
      )}
    </Screen>
  );
}

export function ImportScreen({ route }: RouteProps<"Import">): ReactNode {
  const { t } = useTranslation();
  const { id } = route.params;
  const order = useQuery("getImport", { id });
  const account = useQuery("getImportBalance", { id });
  const lots = useQuery("listLots", { importId: id });
  if (order.data && isLocalOnly(order.data)) return <UnsentImport order={order.data} />;
  if (order.data && account.data && lots.data) {
    return <ImportView order={order.data} account={account.data} lots={lots.data} />;
  }
  const failedQuery = [order, account, lots].find((query) => query.error);
  return <LoadingScreen title={t("imports.one")} query={failedQuery ?? order} />;
}
