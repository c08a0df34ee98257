// Stand-ins for the native modules that read documents, written from their type declarations.

/** The content of each file, by URI. */
export const mockFiles = new Map<string, Uint8Array>();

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

jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: class {
    uri: string;
    constructor(...segments: string[]) {
      this.uri = segments.join("/");
    }
    get size() {
      return mockFiles.get(this.uri)?.length;
    }
    create() {
      mockFiles.set(this.uri, new Uint8Array());
    }
    write(content: string | Uint8Array) {
      mockFiles.set(this.uri, Uint8Array.from(Buffer.from(content)));
    }
    async bytes() {
      return mockFiles.get(this.uri);
    }
  },
}));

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
