import { compact } from "es-toolkit";
import { Image } from "expo-image";

/** Downloads the posters of titles to the disk cache. A failure leaves the drawn artwork in place. */
export function prefetchPosters(titles) {
  const posterUrls = compact(titles.map(({ posterUrl }) => posterUrl));
  if (posterUrls.length > 0) {
    Image.prefetch(posterUrls, "disk");
  }
}
