import memoizeOne from "memoize-one";
import { createContext, use, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useColorScheme, type TextStyle } from "react-native";
import {
  DARK,
  LIGHT,
  TYPE,
  type ColorName,
  type Palette,
  type TextVariant,
  type Tone,
} from "../../constants/theme";
import { useFontScale } from "./font-scale";

type TypeStyle = TextStyle & { readonly fontSize: number; readonly lineHeight: number };

export interface Theme extends Palette {
  readonly fontScale: number;
  /** Text is so large that things which sit side by side should stack. */
  readonly largeText: boolean;
  /** Already at the reader's text size, so that prose and drawn math grow alike. */
  readonly type: Readonly<Record<TextVariant, TypeStyle>>;
}

const LARGE_FONT_SCALE = 1.3;
const MAX_FONT_SCALE = 2;
const MAX_PINNED_FONT_SCALE = 1.3;
/** Display type stops growing here, or one word would not fit a narrow phone. */
const MAX_FONT_SIZE = 40;

function scaleType(style: TypeStyle, fontScale: number): TypeStyle {
  const scale = Math.min(fontScale, Math.max(1, MAX_FONT_SIZE / style.fontSize));
  return { ...style, fontSize: style.fontSize * scale, lineHeight: style.lineHeight * scale };
}

function buildTheme(palette: Palette, fontScale: number): Theme {
  const scaled = Object.entries(TYPE).map(([name, style]) => [name, scaleType(style, fontScale)]);
  const type = StyleSheet.create(Object.fromEntries(scaled) as Theme["type"]);
  return { ...palette, fontScale, largeText: fontScale >= LARGE_FONT_SCALE, type };
}

const ThemeContext = createContext(buildTheme(LIGHT, 1));

export function ThemeProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const palette = useColorScheme() === "dark" ? DARK : LIGHT;
  const fontScale = Math.min(useFontScale(), MAX_FONT_SCALE);
  return <ThemeContext value={buildTheme(palette, fontScale)}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

const capFontScale = memoizeOne((theme: Theme): Theme =>
  theme.fontScale > MAX_PINNED_FONT_SCALE ? buildTheme(theme, MAX_PINNED_FONT_SCALE) : theme,
);

/** Limits text growth in a header or footer, which does not scroll and would crowd out the content. */
export function CappedFontScale({ children }: { readonly children: ReactNode }): ReactElement {
  return <ThemeContext value={useCappedTheme()}>{children}</ThemeContext>;
}

export function useCappedTheme(): Theme {
  return capFontScale(useTheme());
}

export function inkOf({ colors, tones }: Theme, color: ColorName, tone?: Tone): string {
  return tone ? tones[tone].ink : colors[color];
}

/** Makes a hook that gives a stylesheet, built once for each theme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (theme: Theme) => T,
): () => T {
  const sheets = new WeakMap<Theme, T>();
  return function useStyles(): T {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
