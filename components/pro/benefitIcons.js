/** One icon for each key of the limits table. */
export const BENEFIT_ICONS = {
  aiRequests: "sparkles",
  swipes: "layers",
  customLists: "albums",
  polls: "podium",
  platformFilter: "tv",
  ads: "megaphone",
};
