import * as architecture from "./architectureMotifs";
import * as landscapes from "./landscapeMotifs";
import * as objects from "./objectMotifs";
import * as patterns from "./patternMotifs";
import * as symbols from "./symbolMotifs";

/** These motifs put the palette's `ink` behind the caption. The others leave the sky there. */
export const GROUNDED_MOTIFS = Object.values({ ...architecture, ...landscapes });

/** Ordered from the most to the least specific genre. */
export const GENRE_ARTWORK = {
  Western: {
    moods: ["warm"],
    motifs: [
      landscapes.composeDesert,
      objects.composeSheriffStar,
      landscapes.composeMountains,
      objects.composeCards,
    ],
  },
  Sport: {
    moods: ["warm", "bright", "cool"],
    motifs: [patterns.composeTrack, architecture.composeStaircase, objects.composeMedal],
  },
  Horror: {
    moods: ["dark"],
    motifs: [
      architecture.composeMansion,
      landscapes.composeForest,
      symbols.composeEye,
      architecture.composeDoorway,
      symbols.composeKeyhole,
      landscapes.composeGraveyard,
      objects.composeCandle,
      objects.composeWeb,
      objects.composeGhost,
    ],
  },
  Documentary: {
    moods: ["cool", "warm", "bright"],
    motifs: [
      patterns.composeAperture,
      landscapes.composeMountains,
      patterns.composeTiles,
      landscapes.composeSea,
      objects.composeCompass,
    ],
  },
  Music: {
    moods: ["bright", "warm", "cool"],
    motifs: [symbols.composeRecord, patterns.composeEqualizer, architecture.composeStage],
  },
  War: {
    moods: ["warm", "dark"],
    motifs: [
      landscapes.composeSquadron,
      landscapes.composeSea,
      objects.composeMedal,
      objects.composeCandle,
    ],
  },
  Animation: {
    moods: ["bright", "cool"],
    motifs: [
      landscapes.composeBalloon,
      symbols.composeKite,
      architecture.composeCastle,
      landscapes.composeSea,
      landscapes.composeForest,
      patterns.composeTiles,
      landscapes.composeTree,
    ],
  },
  "Sci-Fi": {
    moods: ["cool", "dark"],
    motifs: [
      symbols.composePlanet,
      landscapes.composeSaucer,
      patterns.composeEclipse,
      landscapes.composeRocket,
      architecture.composeDoorway,
      objects.composeRobot,
      objects.composeHourglass,
    ],
  },
  Fantasy: {
    moods: ["cool", "warm", "dark"],
    motifs: [
      architecture.composeCastle,
      landscapes.composeForest,
      landscapes.composeMountains,
      patterns.composeEclipse,
      objects.composeCrown,
      objects.composeHourglass,
    ],
  },
  Romance: {
    moods: ["bright", "warm"],
    motifs: [
      symbols.composeHearts,
      symbols.composeUmbrella,
      landscapes.composeSea,
      architecture.composeLighthouse,
      landscapes.composeTree,
      objects.composeCocktail,
      objects.composeWindow,
    ],
  },
  Family: {
    moods: ["bright"],
    motifs: [
      landscapes.composeBalloon,
      symbols.composeKite,
      symbols.composeSmile,
      architecture.composeCastle,
      landscapes.composeTree,
    ],
  },
  Mystery: {
    moods: ["dark", "cool"],
    motifs: [
      symbols.composeKeyhole,
      patterns.composeSpiral,
      architecture.composeLighthouse,
      patterns.composeFingerprint,
      symbols.composeEye,
      objects.composeFedora,
      objects.composeCandle,
      objects.composeHourglass,
    ],
  },
  Crime: {
    moods: ["dark", "warm", "cool"],
    motifs: [
      architecture.composeSkyline,
      architecture.composeStreetlamp,
      patterns.composeFingerprint,
      patterns.composeCrosshair,
      symbols.composeKeyhole,
      landscapes.composeRoad,
      objects.composeFedora,
      objects.composeCards,
    ],
  },
  History: {
    moods: ["warm", "cool"],
    motifs: [
      architecture.composeTemple,
      symbols.composePortrait,
      architecture.composeStaircase,
      objects.composeCrown,
      objects.composeHourglass,
    ],
  },
  Biography: {
    moods: ["warm", "cool", "bright"],
    motifs: [
      symbols.composePortrait,
      architecture.composeStaircase,
      architecture.composeStage,
      objects.composeWindow,
    ],
  },
  Thriller: {
    moods: ["dark", "warm"],
    motifs: [
      patterns.composeSpiral,
      patterns.composeCrosshair,
      symbols.composeEye,
      architecture.composeStaircase,
      architecture.composeStreetlamp,
      objects.composeWeb,
      objects.composeHourglass,
    ],
  },
  Action: {
    moods: ["warm", "dark", "cool"],
    motifs: [
      symbols.composeLightning,
      landscapes.composeRoad,
      patterns.composeCrosshair,
      architecture.composeSkyline,
    ],
  },
  Adventure: {
    moods: ["warm", "cool", "bright"],
    motifs: [
      landscapes.composeMountains,
      landscapes.composeSea,
      landscapes.composeDesert,
      landscapes.composeBalloon,
      objects.composeCompass,
    ],
  },
  Comedy: {
    moods: ["bright"],
    motifs: [
      symbols.composeDisguise,
      symbols.composeSmile,
      patterns.composeTiles,
      architecture.composeStage,
      architecture.composeSkyline,
      symbols.composeKite,
      objects.composeConversation,
      objects.composeCocktail,
    ],
  },
  Drama: {
    moods: ["warm", "cool", "dark"],
    motifs: [
      architecture.composeDoorway,
      architecture.composeStaircase,
      architecture.composeStage,
      architecture.composeLighthouse,
      symbols.composePortrait,
      landscapes.composeSea,
      landscapes.composeTree,
      objects.composeWindow,
    ],
  },
};
