import { memo, useId } from "react";
import { StyleSheet } from "react-native";
import { Defs, G, LinearGradient, Path, Rect, Stop, Svg, Text } from "react-native-svg";
import { fonts } from "../../theme";
import { layOutCaption } from "../../utils/posterArtwork/captionLayout";
import { composeArtwork } from "../../utils/posterArtwork/composeArtwork";
import { CANVAS } from "../../utils/posterArtwork/shapes";

const MIRROR_TRANSFORM = `translate(${CANVAS.width} 0) scale(-1 1)`;

function Layer({ layer: { path, opacity, strokeWidth }, color }) {
  if (!strokeWidth) {
    return <Path d={path} fill={color} fillOpacity={opacity} />;
  }
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeOpacity={opacity}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function Caption({ title, color }) {
  const { fontSize, lines, yearY } = layOutCaption(title.name);
  const sharedProps = { x: CANVAS.width / 2, fill: color, textAnchor: "middle" };
  return (
    <>
      {lines.map(({ text, y }) => (
        <Text key={y} y={y} fontFamily={fonts.extraBold} fontSize={fontSize} {...sharedProps}>
          {text}
        </Text>
      ))}
      <Text
        y={yearY}
        fontFamily={fonts.semiBold}
        fontSize={9}
        letterSpacing={3}
        fillOpacity={0.8}
        {...sharedProps}
      >
        {title.year}
      </Text>
    </>
  );
}

export const PosterArtwork = memo(function PosterArtwork({ title, hasCaption }) {
  const gradientId = useId();
  const { palette, layers, isMirrored, captionColor } = composeArtwork(title);

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="0.7">
          <Stop offset="0" stopColor={palette.skyTop} />
          <Stop offset="1" stopColor={palette.skyBottom} />
        </LinearGradient>
      </Defs>
      <Rect width={CANVAS.width} height={CANVAS.height} fill={`url(#${gradientId})`} />
      <G transform={isMirrored ? MIRROR_TRANSFORM : undefined}>
        {layers.map((layer, index) => (
          <Layer key={index} layer={layer} color={palette[layer.role]} />
        ))}
      </G>
      {hasCaption && <Caption title={title} color={captionColor} />}
    </Svg>
  );
});
