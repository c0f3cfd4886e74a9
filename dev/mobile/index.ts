import "@expo/metro-runtime";
import { createElement } from "react";
import { registerApp } from "@/registerApp";
import { createDevDependencies } from "./src/createDevDependencies";
import { DevPanelTab } from "./src/panel/DevPanelTab";

registerApp(createDevDependencies(), createElement(DevPanelTab));
