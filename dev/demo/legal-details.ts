import { randomUUID } from "node:crypto";
import { createRequire } from "node:module";
import type { ApiClient } from "@iom/core/contract/client";
import { createCanvas, GlobalFonts } from "@napi-rs/canvas";

const FONT_PATH = "@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf";

/** A bowl under a sun, beside the company's name. */
function drawLogo(): Uint8Array<ArrayBuffer> {
  GlobalFonts.registerFromPath(createRequire(import.meta.url).resolve(FONT_PATH), "Logo");
  const canvas = createCanvas(680, 200);
  const context = canvas.getContext("2d");

  context.fillStyle = "#D9822B";
  context.arc(100, 48, 40, 0, 2 * Math.PI);
  context.fill();

  context.fillStyle = "#1F4E5F";
  context.beginPath();
  context.arc(100, 100, 96, 0, Math.PI);
  context.fill();

  context.font = "84px Logo";
  context.fillText("Comptoir", 232, 88);
  context.fillText("Belleville", 232, 176);
  return new Uint8Array(canvas.toBuffer("image/png"));
}

/** The identifiers are invented, with valid check digits. */
export async function enterLegalDetails(api: ApiClient): Promise<void> {
  const logo = await api.uploadFile({
    key: randomUUID(),
    kind: "logo",
    name: "logo.png",
    bytes: drawLogo(),
  });
  await api.updateLegalDetails({
    ...(await api.getCompany({})),
    logoFileKey: logo.key,
    legalForm: "SAS",
    shareCapital: "50 000 €",
    registry: "RCS Bobigny",
    siret: "123 456 782 00010",
    vatNumber: "FR11123456782",
    street: "42 rue des Gardinoux",
    postalCode: "93300",
    city: "Aubervilliers",
    email: "compta@example.com",
    phone: "01 99 00 42 42",
    iban: "FR76 3000 6000 0112 3456 7890 189",
    bic: "AGRIFRPP",
  });
}
