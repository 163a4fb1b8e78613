import { mapValues } from "es-toolkit";

export const DEMO_PASSWORD = "backrow-demo";

const ACCOUNTS = {
  maya: {
    displayName: "Maya Chen",
    avatarColor: "violet",
    genres: ["Sci-Fi", "Thriller", "Comedy"],
    services: ["netflix", "prime-video", "disney-plus"],
  },
  theo: {
    displayName: "Theo Marsh",
    avatarColor: "blue",
    genres: ["Crime", "Drama", "Sci-Fi"],
    services: ["netflix", "hbo-max", "criterion-channel"],
    isPro: true,
  },
  priya: {
    displayName: "Priya Nair",
    avatarColor: "pink",
    genres: ["Romance", "Comedy", "Animation"],
    services: ["netflix", "disney-plus", "hulu"],
  },
  jonas: {
    displayName: "Jonas Weber",
    avatarColor: "green",
    country: "GB",
    genres: ["Horror", "Thriller", "Mystery"],
    services: ["prime-video", "bbc-iplayer"],
  },
  amara: {
    displayName: "Amara Okafor",
    avatarColor: "orange",
    genres: ["Documentary", "Drama", "History"],
    services: ["netflix", "apple-tv-plus", "mubi"],
  },
  luis: {
    displayName: "Luis Ortega",
    avatarColor: "teal",
    genres: ["Action", "Adventure", "Fantasy"],
    services: ["prime-video", "hbo-max", "paramount-plus"],
  },
};

/** The demo accounts by username. */
export const DEMO_USERS = mapValues(ACCOUNTS, (account, username) => ({
  uid: `demo-${username}`,
  username,
  email: `${username}@example.com`,
  password: DEMO_PASSWORD,
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  ...account,
}));
