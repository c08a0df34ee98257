/** @jest-environment <rootDir>/test/phone/support/server-environment.cjs */
import TextRecognition from "@react-native-ml-kit/text-recognition";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";
import { getDocumentAsync } from "expo-document-picker";
import { launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { isAvailableAsync, shareAsync } from "expo-sharing";
import { Alert, Linking } from "react-native";
import {
  addImport,
  addInvoice,
  addStockedProduct,
  addStore,
  addSupplier,
} from "../../../../server/test/support/builders";
import { startCount } from "../../../../server/test/support/stock-builders";
import { mockFiles } from "../support/file-system";
import { fillField, launchApp, pressButton, signInAsNewOwner } from "../support/phone-actions";

jest.mock("../../../src/platform/documents/draw-upright-photo", () => ({
  drawUprightPhoto: async () => "data:upright",
}));

const PHOTO = { uri: "file:///camera/photo.jpg", name: "photo.jpg" };
const REDUCED_PHOTO_HEIGHT = 2560;

const openSettings = jest.spyOn(Linking, "openSettings");

let api;

beforeEach(async () => {
  ({ api } = await signInAsNewOwner());
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(launchCameraAsync).mockResolvedValue({ assets: [PHOTO] });
});

/** Makes ML Kit find the text of a sample PDF in any photo. */
async function mockRecognition(sampleName: string) {
  const page = await readSampleText(sampleName);
  const scale = REDUCED_PHOTO_HEIGHT / page.height;
  const toPoint = (x: number, y: number) => ({ x: x * scale, y: y * scale });
  const lines = page.boxes.map(({ text, x, y, width, height }) => {
    const cornerPoints = [
      toPoint(x, y),
      toPoint(x + width, y),
      toPoint(x + width, y + height),
      toPoint(x, y + height),
    ];
    return { cornerPoints, elements: [{ text, cornerPoints }] };
  });
  jest.mocked(TextRecognition.recognize).mockResolvedValue({ blocks: [{ lines }] });
}

function denyCamera(alertAnswer: string) {
  const permission = { granted: false, canAskAgain: false };
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue(permission);
  jest.spyOn(Alert, "alert").mockImplementation((_title, _message, buttons) => {
    buttons.find(({ text }) => text === alertAnswer).onPress();
  });
}

/** React Native reports an error for each of these, and the test renderer does not. */
function listStringsOutsideText(node): string[] {
  if (typeof node === "string") return [node];
  if (Array.isArray(node)) return node.flatMap(listStringsOutsideText);
  return node.type === "Text" ? [] : listStringsOutsideText(node.children ?? []);
}

async function shareInvoice() {
  await screen.findByRole("heading", { name: "INV-0001" });
  await pressButton("More actions");
  await pressButton(/Share/);
}

test("a photographed proforma shows its changed bank details, and is saved", async () => {
  const account = { accountNumber: "TR330006100519786457841326" };
  await addSupplier(api, { name: "Anadolu Cam Sanayi A.Ş.", currency: "EUR", account });
  await mockRecognition("proforma-changed-iban.pdf");
  launchApp("iom://imports/new");

  await pressButton("Take a photo");
  await pressButton("Read this page");
  expect(await screen.findByText("The bank details have changed")).toBeOnTheScreen();
  await pressButton("Save the import");
  await screen.findByRole("heading", { name: "ACS-2027-0148" });

  const [{ id }] = (await api.listImports({})).items;
  const { lines, proformaFile } = await api.getImport({ id });
  expect(lines).toHaveLength(5);
  expect(proformaFile.name).toBe("photo.jpg");
});

test("an import advances to its next stage", async () => {
  const id = await addImport(api);
  launchApp(`iom://imports/${id}`);

  await pressButton(/^Shipped/);
  await pressButton("Mark as reached");

  await waitFor(async () => expect((await api.getImport({ id })).status).toBe("shipped"));
});

test("a factory photo is taken and uploaded", async () => {
  const id = await addImport(api);
  launchApp(`iom://imports/${id}`);

  await pressButton("Take a photo");

  expect(await screen.findByLabelText("Photo 1 of 1")).toBeOnTheScreen();
});

test("a file replaces a camera that was denied for good", async () => {
  denyCamera("Choose a file");
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [PHOTO] });
  launchApp("iom://imports/new");

  await pressButton("Take a photo");

  expect(await screen.findByText("Read this page")).toBeOnTheScreen();
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test("a camera that was denied for good leads to the system settings", async () => {
  denyCamera("Open settings");
  launchApp("iom://imports/new");

  await pressButton("Take a photo");

  await waitFor(() => expect(openSettings).toHaveBeenCalled());
});

test("goods are received into stock", async () => {
  launchApp(`iom://imports/${await addImport(api)}/receive`);

  await pressButton("Add to stock");

  await waitFor(async () => expect((await api.listProducts({})).items[0]?.onHand).toBe(100));
});

test("a scanned product is counted", async () => {
  await addStockedProduct(api, 10, "1", { barcode: "96385074" });
  launchApp(`iom://stock-counts/${await startCount(api)}`);

  await pressButton("Scan a barcode");
  const camera = await waitFor(() => screen.UNSAFE_getByType(CameraView));
  fireEvent(camera, "barcodeScanned", { data: "96385074" });
  await fillField("Units", "7");
  await pressButton("Save");

  expect(await screen.findByText(/1 product counted/)).toBeOnTheScreen();
});

test("a scanner without a camera leads to the system settings", async () => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValueOnce({ granted: false });
  launchApp(`iom://stock-counts/${await startCount(api)}`);

  await pressButton("Scan a barcode");
  await pressButton("Open settings");

  expect(openSettings).toHaveBeenCalled();
});

test("an invoice is issued, and its PDF goes to the share sheet", async () => {
  await addStockedProduct(api, 100);
  launchApp(`iom://invoices/new?storeId=${await addStore(api)}`);

  await pressButton("Add a product");
  await pressButton(/Mug/);
  await fillField("Quantity", "10");
  await pressButton("Issue the invoice");
  await pressButton("Issue");
  await shareInvoice();

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
  expect([uri, options.mimeType]).toEqual(["file:///cache/INV-0001.pdf", "application/pdf"]);
  expect(Buffer.from(mockFiles.get(uri)).toString("latin1")).toMatch(/^%PDF-/);
});

test("an invoice renders no string outside a Text", async () => {
  const id = await addInvoice(api, [{ productId: await addStockedProduct(api, 10), qty: 1 }]);
  launchApp(`iom://invoices/${id}`);
  await screen.findByLabelText("Total");

  expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
});

test("a device that cannot share says so", async () => {
  jest.mocked(isAvailableAsync).mockResolvedValueOnce(false);
  const id = await addInvoice(api, [{ productId: await addStockedProduct(api, 10), qty: 1 }]);
  launchApp(`iom://invoices/${id}`);

  await shareInvoice();

  expect(await screen.findByText(/cannot share files/)).toBeOnTheScreen();
});
