import "./src/platform/runtime";
import { registerRootComponent } from "expo";
import { App } from "./src/app";
import { startCrashReports } from "./src/platform/crash-reports";

void startCrashReports();
registerRootComponent(App);
