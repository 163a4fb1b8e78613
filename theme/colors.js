const sharedColors = {
  onFill: "#FFFFFF",
  dangerFill: "#DC2626",
  favorite: "#FF3B5C",
  onImage: "#FFFFFF",
  onImageSecondary: "#D5DEEA",
  imageScrim: "#05070F",
};

/** `textColors` replaces the tokens that are below 4.5:1 as text on a card or on their own tint. */
export const THEMES = {
  navy: {
    isDark: true,
    colors: {
      ...sharedColors,
      background: "#141C33",
      card: "#23324B",
      inset: "#1B2440",
      field: "#1B2440",
      placeholder: "#7892B5",
      sheet: "#172039",
      border: "#2A3E63",
      control: "#2A3B5A",
      controlBorder: "#374D75",
      accent: "#4C8DFF",
      accentFill: "#2D6BDF",
      text: "#EFF5FA",
      textSecondary: "#8BAFD0",
      success: "#34D399",
      danger: "#F87171",
      warning: "#FB923C",
      warningSurface: "#3B2F33",
      rating: "#FFC83D",
      pro: "#A78BFA",
      inverse: "#FFFFFF",
      onInverse: "#000000",
      scrim: "#05070F",
      skeleton: "#32466B",
    },
    textColors: {
      textSecondary: "#97B8D6",
      accent: "#8AB6FF",
      danger: "#FCA0A0",
      warning: "#FDAE6B",
      favorite: "#FF97A9",
      pro: "#C4B5FD",
    },
  },
  light: {
    isDark: false,
    colors: {
      ...sharedColors,
      background: "#F1F5F9",
      card: "#FFFFFF",
      inset: "#EEF2F6",
      field: "#FFFFFF",
      placeholder: "#64748B",
      sheet: "#F8FAFC",
      border: "#E2E8F0",
      control: "#FFFFFF",
      controlBorder: "#CBD5E1",
      accent: "#2563EB",
      accentFill: "#1D4ED8",
      text: "#0F172A",
      textSecondary: "#475569",
      success: "#15803D",
      danger: "#DC2626",
      warning: "#C2410C",
      warningSurface: "#FFEDD5",
      rating: "#E8A200",
      pro: "#7C3AED",
      inverse: "#000000",
      onInverse: "#FFFFFF",
      scrim: "#0F172A",
      skeleton: "#D2DBE7",
    },
    textColors: {
      accent: "#1D4ED8",
      success: "#166534",
      danger: "#B01818",
      warning: "#9A3412",
      rating: "#854D0E",
      favorite: "#B01035",
      pro: "#6D28D9",
    },
  },
};

/** Every gradient except `pro` keeps white text at 4.5:1. `proFill` is its variant for text. */
export const gradients = {
  primary: ["#2D6BDF", "#4F46E5"],
  pro: ["#F5B301", "#8B5CF6"],
  proFill: ["#B45F06", "#A23FB5", "#6D3AED"],
  violet: ["#7C3AED", "#2D5BDF"],
  teal: ["#0B7F74", "#1D5FC4"],
  sunset: ["#C2410C", "#BE185D"],
  rose: ["#D11A4B", "#7E22CE"],
  night: ["#2B3F73", "#1B2440"],
};

export const shadows = {
  floating: "0 6px 24px rgba(5, 7, 15, 0.18)",
};

/** Returns hexColor ("#RRGGBB") with an alpha channel from 0 to 1. */
export function withAlpha(hexColor, alpha) {
  const alphaByte = Math.round(alpha * 255);
  return `${hexColor}${alphaByte.toString(16).padStart(2, "0")}`;
}

/** Returns the translucent background that goes behind an icon or a label of hexColor. */
export function getTint(hexColor) {
  return withAlpha(hexColor, 0.14);
}
