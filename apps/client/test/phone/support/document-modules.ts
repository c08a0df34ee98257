// Stand-ins for the native modules that read documents, written from their type declarations.
import { mockFiles } from "./file-system";

/** A JPEG of 3000 × 4000 pixels, up to the end of its frame header. */
export const mockJpegHeader = Uint8Array.from(
  Buffer.from(
    "ffd8ffe000104a46494600010100000100010000ffc00011080fa00bb803012200021101031101",
    "hex",
  ),
);

export const mockImageContext = {
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn().mockReturnThis(),
  release: jest.fn(),
  renderAsync: jest.fn(async () => ({ width: 3000, height: 4000, saveAsync: saveReducedImage })),
};

export const mockManipulate = jest.fn(() => mockImageContext);

async function saveReducedImage() {
  const uri = "file:///cache/reduced.jpg";
  mockFiles.set(uri, mockJpegHeader);
  return { uri, ...mockImageContext.resize.mock.lastCall[0] };
}

jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: mockManipulate },
}));

jest.mock("expo-file-system", () => require("./file-system"));

jest.mock("expo-asset", () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: "file:///page.html" }) }) },
}));
jest.mock("../../../public/vendor/pdf-webview.html", () => 1, { virtual: true });
jest.mock("@react-native-ml-kit/text-recognition", () => ({ recognize: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  CameraType: { back: "back" },
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
