import { mapValues, zipObject } from "es-toolkit";

/** `light` is readable on `ink`, and `text` on `skyBottom`. */
const ROLES = ["skyTop", "skyBottom", "accent", "light", "mid", "deep", "ink", "text"];

const COLORS_BY_MOOD = {
  dark: [
    ["#7A0C1E", "#C92A22", "#FFB547", "#FFEBD0", "#96151F", "#560A18", "#17060C", "#FFF6E8"],
    ["#061C24", "#12605F", "#F2542D", "#E6F4DC", "#1F8A7D", "#0B3F45", "#03131A", "#E6F4DC"],
    ["#14161D", "#3A4150", "#EE2E3D", "#F3EEE3", "#5E687C", "#262B36", "#090A0E", "#F3EEE3"],
    ["#1B0F3B", "#8A1F6B", "#FFB03A", "#FFE9DC", "#C13C7E", "#42155A", "#120826", "#FFE9DC"],
    ["#0A2018", "#2C6535", "#D3E85A", "#F1F7D9", "#4E9147", "#17422A", "#05130E", "#F1F7D9"],
    ["#EDE4D0", "#DDCFB2", "#D7261E", "#FFF9EA", "#9C9484", "#4A4640", "#15130F", "#15130F"],
    ["#0A1230", "#243F7A", "#FF5A3C", "#E8EEFF", "#4463A8", "#16265A", "#050918", "#E8EEFF"],
    ["#1F0D06", "#8A3A0E", "#FFB627", "#FFF0D6", "#B8581A", "#4D1E0A", "#120703", "#FFF0D6"],
    ["#0C0508", "#5A0F24", "#FF4D5E", "#FFE8E4", "#8E1F3A", "#360A19", "#070205", "#FFE8E4"],
    ["#17122E", "#453A7C", "#9BF0B4", "#F0ECFF", "#6A5CAE", "#2A2256", "#0B0819", "#F0ECFF"],
    ["#B9C7C4", "#E3E8DC", "#C8202F", "#FBFDF6", "#7C918F", "#3C4D50", "#10181B", "#10181B"],
  ],
  cool: [
    ["#071447", "#1D55C4", "#FFC43D", "#EAF3FF", "#3D82EA", "#122E86", "#060D2E", "#EAF3FF"],
    ["#A9DCE3", "#F3EBD3", "#F0523C", "#FFFBF0", "#4FA3B5", "#22647F", "#0E2A3F", "#0E2A3F"],
    ["#221A66", "#6A45CF", "#4DE8D0", "#F3EEFF", "#9070F0", "#3A2896", "#130E3A", "#F3EEFF"],
    ["#05324A", "#08737F", "#FF9770", "#FFF3DF", "#22A5A5", "#074F66", "#041C2C", "#FFF3DF"],
    ["#8FA6E8", "#F9C9CF", "#F4506C", "#FFF6EE", "#7B7FD1", "#484A9E", "#1C1B4B", "#1C1B4B"],
    ["#0B3D3A", "#17735A", "#FFD166", "#F0FFF4", "#3FA57E", "#0D5046", "#04201F", "#F0FFF4"],
    ["#10204F", "#3F4FB0", "#FF7EB0", "#F5F0FF", "#6B78DB", "#242F7D", "#0A1133", "#F5F0FF"],
    ["#6FB1D9", "#DCEEF2", "#F59E1B", "#FFFFFA", "#4A86B8", "#27507F", "#0F2340", "#0F2340"],
  ],
  warm: [
    ["#F2643A", "#FFC56B", "#FFE9A8", "#FFF6E0", "#D6452F", "#8C2433", "#2E0F24", "#2E0F24"],
    ["#F6E7C8", "#F3C98B", "#E2482B", "#FFF9EC", "#D98E4A", "#96502F", "#2F1A17", "#2F1A17"],
    ["#3E1650", "#B83A4B", "#FFB45C", "#FFEFD9", "#E0625A", "#6E2052", "#210B2B", "#FFEFD9"],
    ["#3FA7A3", "#F7DC9B", "#F0562E", "#FFF8E4", "#D9813F", "#1D6068", "#102A33", "#102A33"],
    ["#E9A820", "#F6CE55", "#C9301F", "#FFF7DC", "#C27A17", "#6E4216", "#1D150C", "#1D150C"],
    ["#5C1A12", "#B04A1C", "#FFD27A", "#FFF3DC", "#D9772F", "#7A2A14", "#260B08", "#FFF3DC"],
    ["#E88C7D", "#FBD9B5", "#C22E4A", "#FFF7EC", "#C9675F", "#7D3448", "#2E1220", "#2E1220"],
    ["#A9B665", "#F1E3A6", "#DB4F22", "#FFFBE6", "#7E8F45", "#47572B", "#1A2110", "#1A2110"],
  ],
  bright: [
    ["#FFD23F", "#FFB52E", "#F03A5F", "#FFFBEA", "#14A39A", "#136377", "#16213E", "#16213E"],
    ["#FF9DB4", "#FFD6C2", "#E8254F", "#FFF8F2", "#F06A8F", "#A42A68", "#3A1038", "#3A1038"],
    ["#3DB2F2", "#BDEBFA", "#FF5F45", "#FFFDF3", "#2187D6", "#1650A3", "#0C2150", "#0C2150"],
    ["#7FDDB5", "#EAF6C7", "#FF6B4A", "#FFFDF0", "#2FAE88", "#15756B", "#0B3138", "#0B3138"],
    ["#B79CF7", "#F7D4F0", "#FF7A2F", "#FFF9F0", "#8A63E6", "#5634B0", "#221255", "#221255"],
    ["#FF8A4C", "#FFC98A", "#1F8FE0", "#FFFAF0", "#F0603A", "#A8322E", "#35122A", "#35122A"],
    ["#4FD8E0", "#D2F7EE", "#F5409A", "#FFFEF6", "#1FA9C2", "#146B8F", "#0A2842", "#0A2842"],
    ["#C4E538", "#F4F7B0", "#8A4DE8", "#FFFFF2", "#6DB83A", "#2E7A3E", "#12301F", "#12301F"],
    ["#FFF1D6", "#FFDDB0", "#FF5349", "#FFFFFF", "#3DB5B0", "#22688A", "#1B2140", "#1B2140"],
    ["#F77FD0", "#FFD3E8", "#FFC21F", "#FFFBF5", "#C94FC0", "#7A2C9C", "#2B0F4A", "#2B0F4A"],
  ],
};

export const POSTER_PALETTES = mapValues(COLORS_BY_MOOD, (palettes) =>
  palettes.map((colors) => zipObject(ROLES, colors)),
);
