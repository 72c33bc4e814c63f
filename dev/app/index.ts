import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { createApp } from "@/app/create-app";
import { createBaseline } from "./baselines";
import { createBrowserDependencies } from "./browser/browser-dependencies";
import { getLaunchOptions } from "./launch-options";
import { createPhoneDependencies } from "./phone-dependencies";

const dependencies =
  Platform.OS === "web" ? createBrowserDependencies() : createPhoneDependencies();
const { baseline } = getLaunchOptions();

registerRootComponent(baseline ? createBaseline(baseline, dependencies) : createApp(dependencies));
