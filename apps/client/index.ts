import "./src/platform/runtime";
import { registerRootComponent } from "expo";
import { App } from "./src/app";
import { startCrashReports } from "./src/platform/crash-reports";
import { excludeDataFromBackup } from "./src/platform/device-backup";

void startCrashReports();
void excludeDataFromBackup();
registerRootComponent(App);
