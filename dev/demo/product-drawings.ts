import type { Drawing, Shape } from "./draw-picture";

const STEEL = "#b9bec4";
const WOOD = "#b47b47";
const GLASS = "#dcedf0";

function fillPath(path: string, color: string): Shape {
  return { path, color };
}

function shadePath(path: string, color: string): Shape {
  return { path, color, isShaded: true };
}

function strokePath(path: string, color: string, lineWidth: number): Shape {
  return { path, color, lineWidth };
}

function traceEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0`;
}

function buildPlate(radius: number, color: string, rimColor: string): Shape[] {
  return [
    fillPath(traceEllipse(200, 198, radius), color),
    strokePath(traceEllipse(200, 198, radius - 7), rimColor, 5),
    strokePath(traceEllipse(200, 198, radius - 17), rimColor, 1.5),
    fillPath(traceEllipse(200, 198, radius * 0.68), "#00000014"),
    fillPath(traceEllipse(203, 201, radius * 0.65), color),
  ];
}

function buildTeaGlass(left: number): Shape[] {
  return [
    shadePath(traceEllipse(left + 46, 290, 70, 13), "#f7f3ec"),
    shadePath(
      `M${left} 120h92c0 40-16 55-16 80s26 60-6 88h-48c-32-28-6-63-6-88s-16-40-16-80z`,
      GLASS,
    ),
    shadePath(
      `M${left + 8} 150h76c-4 20-12 30-12 50 0 25 22 54-3 76h-46c-25-22-3-51-3-76 0-20-8-30-12-50z`,
      "#b8431d",
    ),
    fillPath(traceEllipse(left + 46, 120, 46, 7), "#f3fafb"),
  ];
}

/** The demo's product pictures, by SKU. */
export const PRODUCT_DRAWINGS: Record<string, Drawing> = {
  "TAB-101": {
    background: "#cfd8d2",
    shapes: [
      strokePath("M258 156c72-8 72 104 0 98", "#c4a67c", 20),
      shadePath("M102 120h160v150c0 48-160 48-160 0z", "#dcc39b"),
      shadePath("M102 256c30 24 130 24 160 0v14c0 48-160 48-160 0z", "#a9764c"),
      fillPath(traceEllipse(182, 120, 80, 19), "#f1e4cb"),
      fillPath(traceEllipse(182, 121, 72, 14), "#b89a6e"),
    ],
  },
  "TAB-102": {
    background: "#eadfce",
    shapes: [
      shadePath("M154 270h92v20c0 14-92 14-92 0z", "#b48a60"),
      shadePath("M66 158h268c0 80-60 128-134 128S66 238 66 158z", "#8fb8a4"),
      fillPath(traceEllipse(200, 158, 134, 38), "#d5e8dd"),
      shadePath(traceEllipse(200, 159, 126, 32), "#7fa995"),
    ],
  },
  "TAB-103": { background: "#c9d3e0", shapes: buildPlate(146, "#faf7f1", "#27497f") },
  "TAB-104": { background: "#e9dcc9", shapes: buildPlate(118, "#cf7f5c", "#f6e7d5") },
  "TAB-105": {
    background: "#e5cfc8",
    shapes: [
      strokePath("M282 176c74-20 70 86-2 86", "#e4e0d8", 15),
      shadePath("M126 268c-54-6-42-74-76-104l22-6c26 18 24 50 56 50z", "#f6f3ed"),
      shadePath("M158 142h88c72 34 70 128 14 160H144c-56-32-58-126 14-160z", "#f6f3ed"),
      strokePath("M106 220q96 30 192 0M105 234q97 30 194 0", "#27497f", 4),
      shadePath("M152 144c6-34 94-34 100 0-20 12-80 12-100 0z", "#27497f"),
      shadePath(traceEllipse(202, 110, 12), "#27497f"),
    ],
  },
  "CUI-201": {
    background: "#ead9b4",
    shapes: [
      strokePath("M236 166l36-36", STEEL, 16),
      strokePath("M270 132l72-72", WOOD, 27),
      shadePath(traceEllipse(162, 238, 114), STEEL),
      fillPath(traceEllipse(162, 238, 109), "#222529"),
      shadePath(traceEllipse(164, 240, 86), "#33373d"),
      fillPath(traceEllipse(339, 63, 5), "#6d4522"),
    ],
  },
  "CUI-202": {
    background: "#cbd9dc",
    shapes: [
      strokePath("M232 186l124-34", "#949ba3", 15),
      shadePath("M48 166h190v100c0 42-190 42-190 0z", STEEL),
      shadePath("M48 254c20 36 170 36 190 0v14c0 42-190 42-190 0z", "#bd7448"),
      fillPath(traceEllipse(143, 166, 99, 25), "#eef0f2"),
      shadePath(traceEllipse(143, 167, 90, 19), "#858c94"),
    ],
  },
  "CUI-203": {
    background: "#e6ded2",
    shapes: [
      strokePath("M56 204h288", "#a53a1c", 18),
      shadePath("M84 186h232l-8 88c-4 42-212 42-216 0z", "#d2532a"),
      strokePath("M84 186q116 36 232 0", "#3a221b", 6),
      shadePath("M78 182c14-66 230-66 244 0-60 26-184 26-244 0z", "#dc6234"),
      strokePath("M128 160q72 22 144 0", "#00000020", 3),
      shadePath("M192 124h16v20h-16z", "#8f969d"),
      shadePath(traceEllipse(200, 122, 25, 9), STEEL),
    ],
  },
  "CUI-204": {
    background: "#d5dbc5",
    shapes: [
      strokePath("M280 190l86-40", WOOD, 19),
      strokePath("M52 182c-34-24-38 16-4 22", "#50555c", 7),
      shadePath("M44 194h248c-16 112-232 112-248 0z", "#3c4148"),
      fillPath(traceEllipse(168, 194, 124, 36), "#8b929a"),
      shadePath(traceEllipse(168, 194, 119, 32), "#24272c"),
    ],
  },
  "VER-301": { background: "#bcd3d1", shapes: [...buildTeaGlass(78), ...buildTeaGlass(230)] },
  "VER-302": {
    background: "#d9d3e2",
    shapes: [
      shadePath(
        "M144 108h112v18q26 10 26 40v142q0 24-24 24H142q-24 0-24-24V166q0-30 26-40z",
        GLASS,
      ),
      shadePath("M126 200q74-18 148 0v104q0 19-19 19H145q-19 0-19-19z", "#e2b04f"),
      shadePath("M140 100q0-26 26-26h68q26 0 26 26z", GLASS),
      strokePath("M138 104h124", "#e2622b", 9),
      strokePath("M140 122h122l10-30-18-6M262 122l8 46", "#7d858d", 3.5),
      strokePath("M140 168v126", "#ffffff90", 7),
    ],
  },
  "VER-303": {
    background: "#e8d8c0",
    shapes: [
      shadePath(
        "M162 66h76c-30 96 52 130 52 216q0 54-52 54h-76q-52 0-52-54c0-86 82-120 52-216z",
        GLASS,
      ),
      shadePath(
        "M138 212h124c12 22 21 44 21 70q0 45-45 45h-76q-45 0-45-45c0-26 9-48 21-70z",
        "#8fc3d4",
      ),
      fillPath(traceEllipse(200, 212, 62, 8), "#c0e0ea"),
      fillPath(traceEllipse(200, 66, 38, 7), "#f5fbfc"),
      strokePath("M150 224q-20 40-12 72", "#ffffffa0", 7),
    ],
  },
  "LIN-401": {
    background: "#c8d4d9",
    shapes: [
      strokePath("M72 86h256", WOOD, 12),
      shadePath("M128 84h160l4 250H132z", "#e3dccd"),
      shadePath("M114 86q0-10 10-10h148q10 0 10 10l-2 226H110z", "#f7f2e7"),
      fillPath(
        "M138 76h14l-3 236h-14zM159 76h4l-3 236h-4zM243 76h14l-2 236h-14zM232 76h4l-2 236h-4z",
        "#bd3b34",
      ),
    ],
  },
  "LIN-402": {
    background: "#ebe1cb",
    shapes: [
      fillPath("M82 112h252v196H82z", "#3e5f86"),
      fillPath("M76 104h252v196H76z", "#dfe5ec"),
      fillPath("M70 96h252v196H70z", "#f8f6f0"),
      ...[70, 126, 182, 238, 294].map((x) => fillPath(`M${x} 96h28v196h-28z`, "#3e6ba080")),
      ...[96, 152, 208, 264].map((y) => fillPath(`M70 ${y}h252v28H70z`, "#3e6ba080")),
    ],
  },
  "LIN-403": {
    background: "#b9c7b4",
    shapes: [
      strokePath(
        "M166 116c-8-88 76-88 68 0M116 200c-50 10-20 70-52 96M284 200c50 10 20 70 52 96",
        "#8a5a33",
        7,
      ),
      shadePath("M156 110h88q4 76 44 86l6 150H106l6-150q40-10 44-86z", "#efe5d0"),
      fillPath("M154 240h92v46q0 12-12 12h-68q-12 0-12-12z", "#d8caad"),
      strokePath("M200 242v54", "#b8a684", 1.5),
      fillPath(traceEllipse(167, 120, 4) + traceEllipse(233, 120, 4), "#a9772f"),
    ],
  },
};
