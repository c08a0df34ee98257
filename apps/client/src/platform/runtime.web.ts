// Browsers need no polyfill, only Metro's runtime for Fast Refresh and lazy chunks.
import "@expo/metro-runtime";
