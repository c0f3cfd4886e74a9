import "@expo/metro-runtime";
import { createDeviceDependencies } from "@/adapters/createDeviceDependencies";
import { registerApp } from "@/registerApp";

registerApp(createDeviceDependencies(process.env.EXPO_PUBLIC_API_URL ?? ""));
