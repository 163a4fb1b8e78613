// Sample data: these offers are generated, not real. The app shows the source name beside them.
const SOURCE_NAME = "Sample data";
const UPDATED_AT = Date.parse("2027-01-02");

const SUBSCRIPTION_SERVICE_IDS = {
  US: ["netflix", "hbo-max", "prime-video", "hulu", "disney-plus", "paramount-plus", "peacock"],
  GB: ["prime-video", "netflix", "disney-plus", "bbc-iplayer", "netflix", "mubi", "paramount-plus"],
};

const SERVICE_IDS_BY_NETWORK = {
  Netflix: "netflix",
  "Prime Video": "prime-video",
  "Disney+": "disney-plus",
  "Apple TV": "apple-tv-plus",
  "Apple TV+": "apple-tv-plus",
  HBO: "hbo-max",
};

const STORE_SERVICE_IDS = ["prime-video", "apple-tv-plus"];

/** One title in this many has no data, so that "Availability unknown" appears. */
const UNKNOWN_INTERVAL = 12;

function createOffers(title, index, serviceIds) {
  const serviceId =
    SERVICE_IDS_BY_NETWORK[title.networks[0]] ?? serviceIds[index % serviceIds.length];
  const storeKinds = title.type === "movie" ? ["rent", "buy"] : [];
  return [
    { serviceId, kind: "subscription" },
    ...storeKinds.flatMap((kind) => STORE_SERVICE_IDS.map((id) => ({ serviceId: id, kind }))),
  ];
}

/** Returns availability documents for the US and GB. */
export function createSampleAvailability(titles) {
  const availableTitles = titles.filter((_, index) => (index + 1) % UNKNOWN_INTERVAL !== 0);
  return Object.entries(SUBSCRIPTION_SERVICE_IDS).flatMap(([country, serviceIds]) =>
    availableTitles.map((title, index) => ({
      titleId: title.id,
      country,
      services: createOffers(title, index, serviceIds),
      sourceNames: [SOURCE_NAME],
      updatedAt: UPDATED_AT,
    })),
  );
}
