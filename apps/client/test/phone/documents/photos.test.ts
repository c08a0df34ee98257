import { mockManipulate } from "../support/document-modules";
import { mockFiles } from "../support/file-system";
import { PDFDocument } from "@cantoo/pdf-lib";
import { getDocumentAsync } from "expo-document-picker";
import { launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { capturePhoto } from "../../../src/platform/documents/capture-photo";
import { combinePhotos } from "../../../src/platform/documents/combine-photos";

const PHOTO = { uri: "file:///photo.heic", name: "photo.heic", mimeType: "image/heic", size: 1 };

beforeEach(() => jest.clearAllMocks());

test("a photo from the camera is compressed to a JPEG", async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(launchCameraAsync).mockResolvedValue({ assets: [PHOTO] });
  expect(await capturePhoto()).toMatchObject({ name: "photo.jpg", mimeType: "image/jpeg" });
  expect(mockManipulate).toHaveBeenCalledWith(PHOTO.uri);
});

test("the file picker replaces a denied camera", async () => {
  jest
    .mocked(requestCameraPermissionsAsync)
    .mockResolvedValue({ granted: false, canAskAgain: true });
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [PHOTO] });
  expect(await capturePhoto()).toMatchObject({ mimeType: "image/jpeg" });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test("the file picker replaces a camera that cannot start", async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(launchCameraAsync).mockRejectedValue(new Error("No camera app"));
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [PHOTO] });
  expect(await capturePhoto()).toMatchObject({ mimeType: "image/jpeg" });
});

test("closing the camera gives no photo", async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await capturePhoto()).toBeNull();
});

test("combined photos become a page each", async () => {
  const file = await combinePhotos([PHOTO, PHOTO]);
  const pdf = await PDFDocument.load(mockFiles.get(file.uri));
  expect(pdf.getPageCount()).toBe(2);
});
