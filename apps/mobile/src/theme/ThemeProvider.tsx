import type { AppSettings } from "@joinery/core/settings/appSettings";
import { StatusBar } from "expo-status-bar";
import { colorScheme as nativeColorScheme, vars } from "nativewind";
import { createContext, type ReactNode, use, useEffect } from "react";
import { useColorScheme, View } from "react-native";
import { PALETTES, type Palette } from "./palettes";

interface Theme {
  scheme: keyof typeof PALETTES;
  palette: Palette;
}

const THEMES: Record<Theme["scheme"], Theme> = {
  light: { scheme: "light", palette: PALETTES.light },
  dark: { scheme: "dark", palette: PALETTES.dark },
};
const VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };
const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

interface ThemeProviderProps {
  preference: AppSettings["colorScheme"];
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = preference === "system" ? systemScheme : preference;
  // The keyboard, share sheet and pickers follow the native appearance.
  useEffect(() => nativeColorScheme.set(preference), [preference]);
  return (
    <ThemeContext value={THEMES[scheme]}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <View style={VARIABLES[scheme]} className="web:!overflow-clip flex-1 bg-background">
        {children}
      </View>
    </ThemeContext>
  );
}
