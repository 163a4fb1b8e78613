export const POLL_MODE_STYLES = {
  vote: { icon: "stats-chart", gradient: "violet", color: "pro" },
  game: { icon: "game-controller", gradient: "sunset", color: "warning" },
};

/** The winner banner and the game show a dark auditorium in both themes. */
export const CINEMA_COLORS = {
  top: "#2A1A5E",
  bottom: "#0A0E24",
  light: "#FFE9B0",
  seat: "#6E1536",
  seatHighlight: "#B92D55",
  gold: "#FFC83D",
  onGold: "#3B2600",
  penalty: "#FF7A8A",
};

export const CONFETTI_COLORS = ["#FFC83D", "#FF5C8A", "#5EEAD4", "#8AB6FF", "#C4B5FD"];

export const MEDAL_COLORS = ["#FFC83D", "#CBD5E1", "#E9A673"];

/** The colour of the combo meter at each multiplier, from ×1. */
export const MULTIPLIER_COLORS = ["textSecondary", "accent", "success", "warning", "favorite"];

export const GAME_POSTER_COLORS = {
  sunset: { background: "#FB7185", subject: "#FFF1C2", foreground: "#6B1D4F" },
  planet: { background: "#6D5BF0", subject: "#FDBA74", foreground: "#1E1B4B" },
  ocean: { background: "#7DD3FC", subject: "#1E3A5F", foreground: "#0B6FB8" },
  city: { background: "#2D6BDF", subject: "#EAF2FF", foreground: "#0F1D45" },
  ghost: { background: "#14B8A6", subject: "#F0FDFA", foreground: "#0B4A46" },
  heart: { background: "#F5C2F0", subject: "#DB2777", foreground: "#7E22CE" },
  golden: { background: "#FFC83D", subject: "#FFFBEB", foreground: "#C77A00" },
  spoiler: { background: "#1A0A12", subject: "#FF4D63", foreground: "#C81E3A" },
};
