/** Relative SVG paths for drawOutline. A standing object's origin is the center of its base. */
export const OUTLINES = {
  bird: "q-4 -6 -10 -4q6 -4 10 1q4 -5 10 -1q-6 -2 -10 4z",
  cactus:
    "m-4 0v-20q-13 0 -13 -12v-10q3 -5 6 0v9q0 6 7 6v-25q4 -7 8 0v17q7 0 7 -6v-6q3 -5 6 0v7q0 12 -13 12v28z",
  cloud: "m-26 0c-2 -8 6 -12 12 -10c2 -14 22 -15 26 -2c8 -2 15 4 14 12z",
  figure:
    "m-4 0l0.4 -10h-2.8l1.6 -14q0.4 -3 3.6 -3.6c-3.6 -2 -2.6 -6.8 1.2 -6.8s4.8 4.8 1.2 6.8q3.2 0.6 3.6 3.6l1.6 14h-2.8l0.4 10h-2.8l-1.2 -9l-1.2 9z",
  heart:
    "m0 9c-5 -4 -10 -7.5 -10 -12.5c0 -6 8 -7.5 10 -1.8c2 -5.7 10 -4.2 10 1.8c0 5 -5 8.5 -10 12.5z",
  pine: "m-13 0l8 -14h-5l7 -13h-4l7 -19l7 19h-4l7 13h-5l8 14z",
  plane:
    "m0 -14q2 1 2 7l15 2q2 3 0 4l-15 2l-1 9l5 2v2h-12v-2l5 -2l-1 -9l-15 -2q-2 -1 0 -4l15 -2q0 -6 2 -7z",
};
