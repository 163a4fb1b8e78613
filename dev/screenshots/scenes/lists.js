export const scenes = {
  "lists-overview": {
    path: "/lists",
    async run({ capture, press, waitForText }) {
      await waitForText("Rainy Sundays");
      await capture("lists");
      await press("New list");
      await press("Create list");
      await capture("lists-create");
    },
  },
  "lists-empty": {
    user: {},
    path: "/lists",
    async run({ capture, press, setOnline, waitForText }) {
      await waitForText("Start a list");
      await capture("lists-empty");
      await press("Want to Watch");
      await setOnline(false);
      await capture("list-empty-offline");
    },
  },
  "list-shared": {
    path: "/lists/demo-maya_club",
    async run({ capture, press, waitForText }) {
      await waitForText("Added by you");
      await capture("list-shared");
      await press("Members");
      await press("Remove Theo Marsh");
      await capture("list-members");
      await press("Close");
      await press("Pick for me");
      await capture("list-random-pick");
      await press("Close");
      await press("Options for Inception");
      await press("Add to another list");
      await waitForText("Rainy Sundays");
      await capture("list-picker");
      await press("Done");
      await press("Reorder");
      await capture("list-reorder");
    },
  },
  "list-watched": {
    path: "/lists/demo-maya_watched",
    async run({ capture, waitForText }) {
      await waitForText("Pick for me");
      await capture("list-watched");
    },
  },
  "list-public": {
    path: "/lists/demo-theo_crime",
    async run({ capture, waitForText }) {
      await waitForText("Pick for me");
      await capture("list-public");
    },
  },
  "list-no-access": {
    path: "/lists/demo-theo_want",
    async run({ capture, waitForText }) {
      await waitForText("You can't open this list");
      await capture("list-no-access");
    },
  },
};
