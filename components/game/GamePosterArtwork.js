import { POSTER_SIZE } from "@backrow/domain/gameSequence";
import { useTranslation } from "react-i18next";
import Svg, { Path, Rect, Text } from "react-native-svg";
import { POSTER_ASPECT_RATIO, fonts, useTheme } from "../../theme";
import { GAME_POSTER_COLORS } from "../../theme/polls";

function getCirclePath(x, y, radius) {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y} ${arc} ${2 * radius} 0 ${arc} ${-2 * radius} 0Z`;
}

/** Closes a shape that ends on the right edge along the poster's rounded bottom. */
const BOTTOM_EDGE = "V88 a7 7 0 0 1 -7 7 H8 a7 7 0 0 1 -7 -7Z";
const CAPTION_BAND = `M1 70 H63 ${BOTTOM_EDGE}`;

/** Each motif is two paths: the subject, and the foreground that is drawn over it. */
const MOTIFS = {
  sunset: {
    subject: getCirclePath(32, 40, 18),
    foreground: `M1 64 L16 46 L28 60 L44 40 L63 64 ${BOTTOM_EDGE}`,
  },
  planet: {
    subject: `${getCirclePath(32, 36, 15)} M5 48 Q36 46 59 26 Q34 38 5 48Z ${getCirclePath(13, 14, 2)} ${getCirclePath(51, 58, 2)}`,
    foreground: `M1 72 Q32 60 63 72 ${BOTTOM_EDGE}`,
  },
  ocean: {
    subject: "M14 58 Q20 26 46 18 Q38 38 50 58Z",
    foreground: `M1 54 q8 -7 15.5 0 t15.5 0 t15.5 0 t15.5 0 ${BOTTOM_EDGE}`,
  },
  city: {
    subject: getCirclePath(42, 26, 13),
    foreground: `M1 56 H10 V36 H21 V50 H28 V28 H37 V54 H45 V44 H55 V60 H63 ${BOTTOM_EDGE}`,
  },
  ghost: {
    subject: "M16 60 V32 a16 16 0 0 1 32 0 V60 l-8 -6 l-8 6 l-8 -6Z",
    foreground: `${getCirclePath(26, 33, 3)} ${getCirclePath(38, 33, 3)} ${CAPTION_BAND}`,
  },
  heart: {
    subject: "M32 56 C2 36 16 10 32 27 C48 10 62 36 32 56Z",
    foreground: CAPTION_BAND,
  },
  golden: {
    subject: "M32 13 l7 15 l16 2 l-12 11 l3 17 l-14 -8 l-14 8 l3 -17 l-12 -11 l16 -2Z",
    foreground: CAPTION_BAND,
  },
  spoiler: {
    subject: "M21 19 L32 30 L43 19 L50 26 L39 37 L50 48 L43 55 L32 44 L21 55 L14 48 L25 37 L14 26Z",
    foreground: CAPTION_BAND,
  },
};

const REGULAR_MOTIF_NAMES = ["planet", "sunset", "ocean", "ghost", "heart", "city"];

/** index varies the motif of a regular poster. */
export function GamePosterArtwork({ kind, index = 0, width }) {
  const { t } = useTranslation("game");
  const { onImage } = useTheme().colors;
  const name = kind === "regular" ? REGULAR_MOTIF_NAMES[index % REGULAR_MOTIF_NAMES.length] : kind;
  const colors = GAME_POSTER_COLORS[name];
  const outline = { x: 1, y: 1, width: 62, height: 94, rx: 7 };

  return (
    <Svg
      width={width}
      height={width / POSTER_ASPECT_RATIO}
      viewBox={`0 0 ${POSTER_SIZE.width} ${POSTER_SIZE.height}`}
    >
      <Rect {...outline} fill={colors.background} />
      <Path d={MOTIFS[name].subject} fill={colors.subject} />
      <Path d={MOTIFS[name].foreground} fill={colors.foreground} />
      {kind === "spoiler" ? (
        <Text
          x={32}
          y={86}
          fill={onImage}
          fontFamily={fonts.extraBold}
          fontSize={11}
          textAnchor="middle"
        >
          {t("round.spoiler")}
        </Text>
      ) : (
        <Path d="M16 79 H48 M24 86 H40" stroke={onImage} strokeWidth={3} strokeLinecap="round" />
      )}
      <Rect
        {...outline}
        fill="none"
        stroke={kind === "regular" ? onImage : colors.subject}
        strokeOpacity={kind === "regular" ? 0.45 : 1}
        strokeWidth={2}
      />
    </Svg>
  );
}
