import type { TextStyle } from "react-native";

export const colors = {
  background: "#F7F2EA",
  surface: "#FFFDF9",
  inset: "#ECE4D8",
  border: "#E2D9CB",
  inputBorder: "#8C8577",
  textPrimary: "#1C2842",
  textSecondary: "#566072",
  action: "#9DC0DB",
  selection: "#DCE9F3",
  focus: "#2F6187",
  /** Too light for text. */
  ornament: "#B8914A",
  notice: "#84621F",
  noticeBackground: "#F3E7CC",
  noticeBorder: "#E6D3A8",
  error: "#9C3F45",
  errorBackground: "#F6E1DF",
  errorBorder: "#E9C3C0",
  paper: "#FFFFFF",
  /** Shows on every card palette. */
  snapGuide: "#E0409A",
  scrim: "rgba(28, 40, 66, 0.48)"
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { card: 4, sm: 8, md: 12, lg: 16, xl: 20, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 48 } as const;

/** Keeps forms, sheets and lists at a readable width on a tablet. */
export const contentColumn = { width: "100%", maxWidth: 600, alignSelf: "center" } as const;

export const selectedControl = {
  borderColor: colors.focus,
  backgroundColor: colors.selection
} as const;

/** Outlines an element of the card. The white ring keeps it visible on dark palettes. */
export const selectionOutline = {
  borderWidth: 1.5,
  borderColor: colors.focus,
  borderRadius: radii.card,
  outlineWidth: 1,
  outlineStyle: "solid",
  outlineColor: "rgba(255, 255, 255, 0.8)"
} as const;

export const typography = {
  title: { fontFamily: "PlayfairDisplay-Bold", fontSize: 30, lineHeight: 40 },
  heading: {
    fontFamily: "PlayfairDisplay-Bold",
    fontSize: 20,
    lineHeight: 27,
    fontVariant: ["lining-nums"]
  },
  body: { fontFamily: "Nunito-SemiBold", fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: "Nunito-Bold", fontSize: 16, lineHeight: 22 },
  label: { fontFamily: "Nunito-Bold", fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: "Nunito-SemiBold", fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: "Nunito-SemiBold", fontSize: 11, lineHeight: 14 },
  quotation: { fontFamily: "Lora-Regular", fontSize: 16, lineHeight: 24 },
  overline: {
    fontFamily: "Nunito-Black",
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: "uppercase"
  }
} satisfies Record<string, TextStyle>;

/** Text in bars and other fixed-height controls grows to at most this multiple. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

export const shadows = {
  control: { boxShadow: "0 1px 3px rgba(28, 40, 66, 0.14)" },
  card: { boxShadow: "0 1px 2px rgba(28, 40, 66, 0.12), 0 6px 16px rgba(28, 40, 66, 0.13)" },
  floating: { boxShadow: "0 6px 18px rgba(28, 40, 66, 0.26)" },
  panel: { boxShadow: "0 -2px 14px rgba(28, 40, 66, 0.07)" }
} as const;

export const MOTION_DURATION_MS = 200;
