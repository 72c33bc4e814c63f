import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { createApp } from "@/app/create-app";
import { createBrowserDependencies } from "./browser/browser-dependencies";
import { createPhoneDependencies } from "./phone-dependencies";

const dependencies =
  Platform.OS === "web" ? createBrowserDependencies() : createPhoneDependencies();

registerRootComponent(createApp(dependencies));
