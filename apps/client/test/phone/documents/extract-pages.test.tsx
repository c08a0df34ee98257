import { mockImageContext, mockJpegHeader, mockManipulate } from "../support/document-modules";
import { readFileSync } from "node:fs";
import TextRecognition from "@react-native-ml-kit/text-recognition";
import { act, render, screen, waitFor } from "@testing-library/react-native";
import { WebView } from "react-native-webview";
import { DocumentReaderHost } from "../../../src/platform/documents/document-reader-host";
import { extractPages } from "../../../src/platform/documents/extract-pages";
import { createTemporaryFile } from "../../../src/platform/documents/temporary-file";
import { createTextFile } from "../../../src/platform/documents/text-file";

jest.mock("../../../src/platform/documents/draw-upright-photo", () => ({
  drawUprightPhoto: async () => "data:upright",
}));

const OPTIONS = { signal: new AbortController().signal, onProgress: jest.fn() };

function extractContent(content: string | Uint8Array, signal = OPTIONS.signal) {
  return extractPages(createTemporaryFile("upload", "", content), { ...OPTIONS, signal });
}

/** Makes ML Kit find the word "Total", 200 pixels wide, at each position. */
function mockRecognition(...positions: [number, number][]) {
  const lines = positions.map(([x, y]) => {
    const cornerPoints = [
      { x, y },
      { x: x + 200, y },
      { x: x + 200, y: y + 30 },
      { x, y: y + 30 },
    ];
    return { cornerPoints, elements: [{ text: "Total", cornerPoints }] };
  });
  jest.mocked(TextRecognition.recognize).mockResolvedValue({ blocks: [{ lines }] });
}

beforeEach(() => jest.clearAllMocks());

describe("sheets", () => {
  test("a workbook becomes a page without a picture", async () => {
    const [page] = await extractContent(
      readFileSync(`${__dirname}/../../../../../dev/samples/packing-list.xlsx`),
    );
    expect(page.imageUri).toBeNull();
    expect(page.text.boxes).toContainEqual(expect.objectContaining({ text: "QB-7101" }));
  });

  test("pasted rows keep their accents", async () => {
    const [page] = await extractPages(createTextFile("Thé\t12,50 €"), OPTIONS);
    expect(page.text.boxes).toMatchObject([{ text: "Thé" }, { text: "12,50 €" }]);
  });
});

describe("photos", () => {
  test("a photo is reduced before ML Kit reads it", async () => {
    mockRecognition([100, 100], [1600, 2400]);
    const [page] = await extractContent(mockJpegHeader);
    expect(TextRecognition.recognize.mock.calls).toEqual([["file:///cache/reduced.jpg"]]);
    expect(page).toMatchObject({
      text: { origin: "ocr", width: 1920, height: 2560 },
      imageUri: "data:upright",
    });
  });

  test("a distant page is read again from a crop of the original", async () => {
    mockRecognition([600, 900], [1100, 1600]);
    const [page] = await extractContent(mockJpegHeader);
    expect(mockImageContext.crop).toHaveBeenLastCalledWith({
      originX: 696,
      originY: 1085,
      width: 1575,
      height: 1782,
    });
    expect(page.text).toMatchObject({ width: 1575, height: 1782 });
  });

  test("a photo without text is unreadable", async () => {
    mockRecognition();
    await expect(extractContent(mockJpegHeader)).rejects.toMatchObject({ reason: "unreadable" });
  });
});

describe("PDFs", () => {
  /** Reads a PDF while `respond` plays the WebView, and returns the pages or the error. */
  async function extractPdf(respond: (webView, controller: AbortController) => void) {
    render(<DocumentReaderHost />);
    const controller = new AbortController();
    const result = extractContent("%PDF-1.7", controller.signal).catch((error) => error);
    const webView = await waitFor(() => screen.UNSAFE_getByType(WebView));
    return act(() => {
      respond(webView.props, controller);
      return result;
    });
  }

  function respondWith(message: object) {
    return ({ onMessage }) => onMessage({ nativeEvent: { data: JSON.stringify(message) } });
  }

  test("a text page is not sent to ML Kit", async () => {
    const text = { origin: "pdf", boxes: [{ text: "Total" }] };
    const pages = await extractPdf(respondWith({ value: [{ text, image: "data:page" }] }));
    expect(pages).toEqual([{ text, imageUri: "data:page" }]);
    expect(TextRecognition.recognize).not.toHaveBeenCalled();
  });

  test("a scanned page is sent to ML Kit", async () => {
    mockRecognition([100, 100], [1600, 2400]);
    const pages = await extractPdf(respondWith({ value: [{ text: null, image: "data:scan" }] }));
    expect(mockManipulate).toHaveBeenCalledWith("data:scan");
    expect(pages).toMatchObject([{ text: { origin: "ocr" } }]);
  });

  test("the reason for a refusal reaches the caller", async () => {
    const error = await extractPdf(respondWith({ reason: "encrypted", message: "No password" }));
    expect(error).toMatchObject({ name: "DocumentError", reason: "encrypted" });
  });

  test("a crashed WebView fails the reading", async () => {
    const error = await extractPdf(({ onRenderProcessGone }) => onRenderProcessGone());
    expect(error.message).toBe("The WebView's render process exited");
  });

  test("cancelling removes the WebView", async () => {
    const error = await extractPdf((_, controller) => controller.abort());
    expect(error.name).toBe("AbortError");
    expect(screen.toJSON()).toBeNull();
  });
});
