export function getAvailabilityId(titleId, country) {
  return `${titleId}_${country}`;
}
