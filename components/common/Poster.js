import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { POSTER_ASPECT_RATIO, createStyles, radius } from "../../theme";
import { PosterArtwork } from "./PosterArtwork";

const MAX_THUMBNAIL_WIDTH = 72;

/** Draws the title's own artwork until its image has loaded, and when there is no image. */
export function Poster({
  title,
  width,
  borderRadius = width <= MAX_THUMBNAIL_WIDTH ? radius.small : radius.poster,
  hasCaption = true,
  blurRadius,
  style,
}) {
  const styles = useStyles();
  // A URL instead of a flag, because a list recycles this component for other titles.
  const [loadedUrl, setLoadedUrl] = useState(null);
  const hasImage = Boolean(title.posterUrl);
  const isImageLoaded = hasImage && loadedUrl === title.posterUrl;

  return (
    <View
      aria-hidden
      style={[
        styles.poster,
        { width, height: width && width / POSTER_ASPECT_RATIO, borderRadius },
        style,
      ]}
    >
      <View style={styles.defaultSize} />
      {!isImageLoaded && <PosterArtwork title={title} hasCaption={hasCaption} />}
      {hasImage && (
        <Image
          source={title.posterUrl}
          recyclingKey={title.id}
          blurRadius={blurRadius}
          cachePolicy="memory-disk"
          onLoad={() => setLoadedUrl(title.posterUrl)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  poster: { backgroundColor: colors.skeleton, overflow: "hidden", pointerEvents: "none" },
  // On a child, so that a height or an absolute fill in `style` overrides the ratio.
  defaultSize: { width: "100%", aspectRatio: POSTER_ASPECT_RATIO },
}));
