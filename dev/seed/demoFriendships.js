/** Maya has yet to follow Luis back. */
export const DEMO_FOLLOWS = [
  { follower: "luis", followees: ["maya", "theo"], ageHours: 0.25 },
  { follower: "amara", followees: ["maya", "theo", "priya", "jonas"], ageHours: 24 },
  { follower: "jonas", followees: ["maya", "theo", "priya", "amara"], ageHours: 96 },
  { follower: "priya", followees: ["maya", "theo", "jonas", "amara"], ageHours: 900 },
  { follower: "theo", followees: ["maya", "priya", "jonas", "amara", "luis"], ageHours: 2000 },
  { follower: "maya", followees: ["amara", "jonas", "priya", "theo"], ageHours: 2000 },
];

/** Threads on reviews. Each comment is `[username, text]`, oldest first. */
export const DEMO_THREADS = [
  {
    reviewer: "theo",
    titleName: "Heat",
    comments: [
      ["jonas", "The street shootout is still the loudest thing I've ever heard."],
      ["maya", "It's been on my list for a year. Is it really three hours?"],
      ["theo", "It feels like ninety minutes. Friday, my place."],
      ["priya", "I'll bring the coffee."],
    ],
  },
  {
    reviewer: "maya",
    titleName: "Dune: Part Two",
    comments: [["priya", "You went without me? Going again on Sunday, then."]],
  },
  {
    reviewer: "maya",
    titleName: "Arrival",
    comments: [["amara", "The short story is even better. You can borrow mine."]],
  },
  {
    reviewer: "priya",
    titleName: "Paddington 2",
    comments: [
      ["theo", "The best prison film ever made."],
      ["amara", "I cried at a pop-up book."],
    ],
  },
];

/** A collaborative list with an invite that is still pending. */
export const DEMO_LIST_INVITE = {
  key: "documentaries",
  name: "Documentary night",
  owner: "amara",
  invitee: "maya",
  genre: "Documentary",
};
