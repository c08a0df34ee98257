import { createCanvas, type SKRSContext2D } from "@napi-rs/canvas";

const WIDTH = 960;
const HEIGHT = 720;
const FLOOR_Y = 610;
const CARTON = { width: 124, height: 88 };

/** The height of each pallet's stack, in cartons. */
const SCENES = [
  { wallColor: "#CFD6DA", stacks: [4, 5, 3] },
  { wallColor: "#DDD8CB", stacks: [5, 2] },
  { wallColor: "#C5D2C9", stacks: [3] },
];

function fillRectangle(
  context: SKRSContext2D,
  color: string,
  ...box: [x: number, y: number, width: number, height: number]
): void {
  context.fillStyle = color;
  context.fillRect(...box);
}

function drawCarton(context: SKRSContext2D, x: number, y: number): void {
  const { width, height } = CARTON;
  fillRectangle(context, "#8C6A43", x, y, width, height);
  fillRectangle(
    context,
    (x + y) % 3 === 0 ? "#C79E6B" : "#CFA876",
    x + 2,
    y + 2,
    width - 4,
    height - 4,
  );
  fillRectangle(context, "#E3C9A0", x + width / 2 - 9, y + 2, 18, 28);
  fillRectangle(context, "#FAFAF7", x + 12, y + 44, 46, 30);
  for (let bar = 0; bar < 9; bar++) {
    fillRectangle(context, "#2B2B2B", x + 17 + bar * 4, y + 50, 1 + (bar % 3), 18);
  }
}

function drawPallet(context: SKRSContext2D, x: number, cartonCount: number): void {
  const width = 2 * CARTON.width;
  fillRectangle(context, "#A98552", x - 6, FLOOR_Y, width + 12, 12);
  for (const offset of [0, 0.5, 1]) {
    fillRectangle(context, "#7C5E36", x - 6 + offset * (width - 20), FLOOR_Y + 12, 32, 22);
  }
  for (let level = 1; level <= cartonCount; level++) {
    drawCarton(context, x, FLOOR_Y - level * CARTON.height);
    drawCarton(context, x + CARTON.width, FLOOR_Y - level * CARTON.height);
  }
}

/** JPEG drawings of pallets in a workshop. */
export function drawFactoryPhotos(): Uint8Array<ArrayBuffer>[] {
  return SCENES.map(({ wallColor, stacks }) => {
    const canvas = createCanvas(WIDTH, HEIGHT);
    const context = canvas.getContext("2d");
    fillRectangle(context, wallColor, 0, 0, WIDTH, HEIGHT);
    for (let x = 40; x < WIDTH; x += 230) fillRectangle(context, "#F2F7FA", x, 40, 190, 100);
    fillRectangle(context, "#7E8A86", 0, FLOOR_Y - 70, WIDTH, HEIGHT);
    fillRectangle(context, "#E8C33C", 0, HEIGHT - 46, WIDTH, 10);
    for (const [index, cartonCount] of stacks.entries()) {
      drawPallet(context, (WIDTH * (index + 0.5)) / stacks.length - CARTON.width, cartonCount);
    }
    return new Uint8Array(canvas.encodeSync("jpeg"));
  });
}
