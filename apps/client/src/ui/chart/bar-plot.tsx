export { SkiaBarPlot as BarPlot } from "./skia-bar-plot";
