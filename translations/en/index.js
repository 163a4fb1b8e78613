import ai from "./ai.json";
import auth from "./auth.json";
import common from "./common.json";
import discover from "./discover.json";
import feed from "./feed.json";
import friends from "./friends.json";
import game from "./game.json";
import historyImport from "./import.json";
import inbox from "./inbox.json";
import lists from "./lists.json";
import onboarding from "./onboarding.json";
import polls from "./polls.json";
import pro from "./pro.json";
import profile from "./profile.json";
import search from "./search.json";
import settings from "./settings.json";
import sync from "./sync.json";
import title from "./title.json";

export const en = {
  ai,
  auth,
  common,
  discover,
  feed,
  friends,
  game,
  import: historyImport,
  inbox,
  lists,
  onboarding,
  polls,
  pro,
  profile,
  search,
  settings,
  sync,
  title,
};
