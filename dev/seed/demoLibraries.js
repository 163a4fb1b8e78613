/**
 * Each demo user's library, by title name, most recent first. A review is
 * `[name, stars, text, hasSpoiler]`.
 */
export const DEMO_LIBRARIES = {
  maya: {
    want: ["Past Lives", "Oppenheimer", "The Bear", "Whiplash", "Heat", "Her", "Zodiac"],
    favorites: ["Arrival", "Spirited Away", "Knives Out", "Alien", "The Truman Show"],
    watched: [
      "Dune: Part Two",
      "Knives Out",
      "Severance",
      "Arrival",
      "Hot Fuzz",
      "Ex Machina",
      "Parasite",
      "The Martian",
      "Alien",
      "Gone Girl",
      "Barbie",
      "Spirited Away",
      "Blade Runner 2049",
      "The Truman Show",
      "Get Out",
      "Groundhog Day",
      "Arrival",
      "Memento",
      "WALL·E",
      "Superbad",
    ],
    reviews: [
      [
        "Dune: Part Two",
        4.5,
        "Felt the sandworm in my ribs. Worth the biggest screen you can find.",
      ],
      ["Arrival", 5, "Second time through, and the first five minutes hit twice as hard."],
      ["Hot Fuzz", 4, "Every throwaway line comes back with a receipt."],
      ["Parasite", 5, ""],
      ["Barbie", 3.5, ""],
      ["Superbad", 3, ""],
      ["Ex Machina", 4, ""],
    ],
    lists: [
      {
        key: "rainy",
        name: "Rainy Sundays",
        visibility: "public",
        titles: [
          "The Grand Budapest Hotel",
          "Ratatouille",
          "Amélie",
          "Paddington 2",
          "Chef",
          "My Neighbor Totoro",
        ],
      },
    ],
  },
  theo: {
    want: ["Past Lives", "Zodiac", "Oppenheimer", "Slow Horses", "Prisoners"],
    favorites: ["Heat", "Arrival", "Alien", "The Godfather", "No Country for Old Men", "The Wire"],
    watched: [
      "Heat",
      "Better Call Saul",
      "Dune: Part Two",
      "Parasite",
      "The Godfather",
      "Arrival",
      "Ex Machina",
      "Goodfellas",
    ],
    reviews: [
      [
        "Heat",
        5,
        "Three hours and not a spare minute. Two men having coffee should not be this tense.",
      ],
      ["Dune: Part Two", 4, "Enormous. I only wish it slowed down once."],
      ["Parasite", 4.5, "The doorbell rings and it turns into a different film.", true],
      ["Arrival", 4.5, ""],
      ["Ex Machina", 3.5, ""],
    ],
    lists: [
      {
        key: "crime",
        name: "Perfect crimes",
        visibility: "public",
        titles: [
          "Se7en",
          "The Departed",
          "Goodfellas",
          "Ocean's Eleven",
          "Chinatown",
          "Memories of Murder",
          "Heat",
        ],
      },
    ],
  },
  priya: {
    want: ["Past Lives", "The Holdovers", "Her", "Sing Street"],
    favorites: ["La La Land", "Spirited Away", "Coco", "Knives Out", "About Time"],
    watched: ["Paddington 2", "La La Land", "Barbie", "Coco", "Ted Lasso", "Hot Fuzz"],
    reviews: [
      ["Paddington 2", 5, "Went in grumpy, came out wanting to be a better neighbour."],
      [
        "La La Land",
        4.5,
        "They don't end up together and I have not forgiven anyone involved.",
        true,
      ],
      ["Barbie", 4, ""],
      ["Hot Fuzz", 4, ""],
    ],
    lists: [
      {
        key: "comfort",
        name: "Guaranteed good mood",
        visibility: "public",
        titles: ["Up", "Toy Story", "School of Rock", "Notting Hill", "Mean Girls"],
      },
    ],
  },
  jonas: {
    want: ["Zodiac", "Nope", "The Substance", "Prisoners"],
    favorites: ["The Thing", "The Shining", "Alien", "Hereditary"],
    watched: ["Get Out", "The Thing", "Alien", "The Shining", "Hereditary"],
    reviews: [
      ["Get Out", 4.5, "I will never hear a teaspoon the same way again."],
      ["Alien", 5, "A haunted house where nobody can run outside. Still the best of them."],
    ],
    lists: [
      {
        key: "october",
        name: "Lights off",
        visibility: "public",
        titles: ["The Shining", "The Conjuring", "It Follows", "The Descent"],
      },
    ],
  },
  amara: {
    want: ["Anatomy of a Fall", "Past Lives", "Whiplash"],
    favorites: ["Moonlight", "Free Solo", "12 Angry Men"],
    watched: ["Oppenheimer", "Free Solo", "The Crown", "Dune: Part Two", "Moonlight"],
    reviews: [
      ["Oppenheimer", 4, "People talking in small rooms, cut like a chase."],
      ["Dune: Part Two", 3.5, "Beautiful, loud, and I lost track of who was whose cousin."],
    ],
    lists: [],
  },
  luis: {
    want: ["Godzilla Minus One", "Heat", "Oppenheimer"],
    favorites: ["Mad Max: Fury Road", "Raiders of the Lost Ark", "The Matrix"],
    watched: ["Mad Max: Fury Road", "Top Gun: Maverick", "RRR", "The Matrix"],
    reviews: [["Mad Max: Fury Road", 5, "They drive there, they drive back, it's perfect."]],
    lists: [],
  },
};

/** Each item is `[username, title name]`. */
export const DEMO_SHARED_LIST = {
  key: "club",
  name: "Friday movie club",
  owner: "maya",
  members: ["theo", "priya", "jonas"],
  items: [
    ["theo", "The Prestige"],
    ["priya", "Everything Everywhere All at Once"],
    ["maya", "Inception"],
    ["jonas", "A Quiet Place"],
    ["theo", "Prisoners"],
    ["priya", "The Holdovers"],
  ],
};
