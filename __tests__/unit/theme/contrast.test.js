import { AVATAR_FILLS, SERVICE_COLORS } from "../../../theme/categories";
import { THEMES, getTint, gradients } from "../../../theme/colors";
import { POSTER_PALETTES } from "../../../theme/posterPalettes";

const MIN_CONTRAST = 4.5;
const TEXT_TOKENS = [
  "text",
  "textSecondary",
  "accent",
  "success",
  "danger",
  "warning",
  "rating",
  "favorite",
  "pro",
];

/** Returns the red, green and blue of hexColor from 0 to 1, blended over backdropColor. */
function getChannels(hexColor, backdropColor) {
  const [red, green, blue, alpha] = hexColor.match(/\w\w/g).map((hex) => parseInt(hex, 16) / 255);
  if (alpha === undefined) return [red, green, blue];
  const backdrop = getChannels(backdropColor);
  return [red, green, blue].map((value, index) => value * alpha + backdrop[index] * (1 - alpha));
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor, backgroundColor, backdropColor) {
  const luminances = [getChannels(textColor), getChannels(backgroundColor, backdropColor)].map(
    getLuminance,
  );
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(THEMES))("%s theme", (_themeName, { colors, textColors }) => {
  describe.each(TEXT_TOKENS)("%s text", (token) => {
    const textColor = textColors[token] ?? colors[token];

    test.each(["background", "card", "inset", "sheet", "control"])(
      "is readable on %s",
      (surface) => {
        expect(getContrast(textColor, colors[surface])).toBeGreaterThanOrEqual(MIN_CONTRAST);
      },
    );

    test.each(["background", "card"])("is readable on its own tint over %s", (surface) => {
      expect(
        getContrast(textColor, getTint(colors[token]), colors[surface]),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });
  });

  test.each([
    ["onFill", "accentFill"],
    ["onFill", "dangerFill"],
    ["onInverse", "inverse"],
    ["placeholder", "field"],
    ["text", "warningSurface"],
    ["warning", "warningSurface"],
  ])("%s is readable on %s", (token, surface) => {
    expect(getContrast(colors[token], colors[surface])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});

const textGradientColors = Object.values(gradients)
  .filter((colors) => colors !== gradients.pro)
  .flat();

test.each([...textGradientColors, ...Object.values(AVATAR_FILLS)])(
  "white text is readable on the fill %s",
  (fill) => {
    expect(getContrast("#FFFFFF", fill)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  },
);

test.each(Object.entries(SERVICE_COLORS))(
  "the %s badge is readable",
  (_id, { text, background }) => {
    expect(getContrast(text, background)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  },
);

describe.each(Object.values(POSTER_PALETTES).flat())("poster palette $skyTop", (palette) => {
  test.each([
    ["text", "skyBottom"],
    ["light", "ink"],
  ])("has a readable %s caption on %s", (captionRole, backgroundRole) => {
    expect(getContrast(palette[captionRole], palette[backgroundRole])).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });
});
