import type { ChapterId } from "../domain/models/course";

/** What a colour means. A chapter's id names that chapter's colour. */
export type Tone = "accent" | "neutral" | "info" | "warning" | "danger" | "premium" | ChapterId;

interface ToneColors {
  /** A fill that carries white text. */
  readonly solid: string;
  /** Text and icons, on a card, on the page or on the tint. */
  readonly ink: string;
  readonly tint: string;
}

type Hue = readonly [solid: string, lightTint: string, darkInk: string, darkTint: string];

const GREEN: Hue = ["#008055", "#ecfdf5", "#4ade9f", "#10322b"];
const OCEAN: Hue = ["#0170a6", "#e8f5fc", "#6cc7f5", "#102d44"];
const PURPLE: Hue = ["#9333c7", "#f8f0fd", "#d8a6f5", "#2e2048"];

const HUES: Readonly<Record<Tone, Hue>> = {
  accent: GREEN,
  neutral: ["#526178", "#eef2f7", "#a3b1c6", "#202c42"],
  info: OCEAN,
  warning: ["#9c5a00", "#fff6e5", "#fbbf5a", "#362a17"],
  danger: ["#c92a2a", "#fef2f2", "#ff8a80", "#3a1e27"],
  premium: PURPLE,
  1: GREEN,
  2: ["#425ce6", "#eff2ff", "#a3b2ff", "#1f2852"],
  3: PURPLE,
  4: ["#1b776d", "#e7f8f5", "#5fd8c9", "#113338"],
  5: ["#b0520a", "#fff3e8", "#fbb174", "#38271b"],
  6: ["#cc1a60", "#fef0f5", "#fb9cc2", "#3b1c35"],
  7: OCEAN,
};

function tonesFrom(pick: (hue: Hue) => ToneColors): Readonly<Record<Tone, ToneColors>> {
  const entries = Object.entries(HUES).map(([tone, hue]) => [tone, pick(hue)]);
  return Object.fromEntries(entries) as Record<Tone, ToneColors>;
}

const LIGHT_COLORS = {
  /** Beside the app's column in a wide window. */
  backdrop: "#f0f2f5",
  page: "#f8fafc",
  card: "#ffffff",
  /** A well or a track inside a card. */
  sunken: "#eef2f7",
  ink: "#0f172a",
  muted: "#5b6b82",
  line: "#e2e8f0",
  /** The edge of a control, which needs a contrast of 3. */
  outline: "#8492a6",
  accent: "#008055",
  accentTint: "#ecfdf5",
  onAccent: "#ffffff",
  danger: "#c92a2a",
  /** Text on a gradient or on a tone's solid. */
  onSolid: "#ffffff",
  /** A pill on a gradient: darkening keeps white text readable, where lightening would not. */
  shade: "rgba(0, 0, 0, 0.17)",
  glow: "rgba(255, 255, 255, 0.14)",
  /** The green for what stays white in both themes. */
  brand: "#008055",
  scrim: "rgba(2, 6, 23, 0.55)",
};

export type ColorName = keyof typeof LIGHT_COLORS;

export interface Palette {
  readonly dark: boolean;
  readonly colors: Readonly<Record<ColorName, string>>;
  readonly tones: Readonly<Record<Tone, ToneColors>>;
  readonly headerGradient: readonly [string, string];
  readonly cardShadow: string;
}

export const LIGHT: Palette = {
  dark: false,
  colors: LIGHT_COLORS,
  tones: tonesFrom(([solid, tint]) => ({ solid, ink: solid, tint })),
  headerGradient: ["#008859", "#006f44"],
  cardShadow: "0 1px 2px rgba(100, 116, 139, 0.1), 0 4px 12px rgba(100, 116, 139, 0.08)",
};

export const DARK: Palette = {
  dark: true,
  colors: {
    ...LIGHT_COLORS,
    backdrop: "#05080f",
    page: "#0b1220",
    card: "#162033",
    sunken: "#202c42",
    ink: "#f1f5f9",
    muted: "#a3b1c6",
    line: "#2a3850",
    outline: "#687a96",
    accent: "#4ade9f",
    accentTint: "#10322b",
    onAccent: "#04261a",
    danger: "#ff8a80",
    scrim: "rgba(0, 0, 0, 0.65)",
  },
  tones: tonesFrom(([solid, , ink, tint]) => ({ solid, ink, tint })),
  headerGradient: ["#006f44", "#04452f"],
  cardShadow: "0 4px 12px rgba(0, 0, 0, 0.25)",
};

export const WELCOME_GRADIENT = ["#0b8362", "#017ab5"] as const;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24 } as const;

export const RADIUS = { input: 12, tile: 14, button: 16, card: 20, panel: 24, pill: 999 } as const;

export const MIN_TARGET = 44;

export const COLUMN_WIDTH = 500;

export const TYPE = {
  score: { fontSize: 56, lineHeight: 64, fontWeight: "800" },
  hero: { fontSize: 31, lineHeight: 38, fontWeight: "800" },
  title: { fontSize: 22, lineHeight: 28, fontWeight: "800" },
  section: { fontSize: 17, lineHeight: 23, fontWeight: "700" },
  /** Lessons and questions. */
  reading: { fontSize: 17, lineHeight: 26, fontWeight: "400" },
  /** Buttons and the titles of rows. */
  strong: { fontSize: 16, lineHeight: 21, fontWeight: "700" },
  body: { fontSize: 15, lineHeight: 22, fontWeight: "400" },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  fine: { fontSize: 11, lineHeight: 15, fontWeight: "500" },
  label: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: "800",
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
} as const;

export type TextVariant = keyof typeof TYPE;
