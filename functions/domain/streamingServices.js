import { z } from "zod";

export const STREAMING_SERVICES = [
  { id: "netflix", name: "Netflix" },
  { id: "prime-video", name: "Prime Video" },
  { id: "disney-plus", name: "Disney+" },
  { id: "hbo-max", name: "HBO Max" },
  { id: "apple-tv-plus", name: "Apple TV" },
  { id: "hulu", name: "Hulu" },
  { id: "paramount-plus", name: "Paramount+" },
  { id: "peacock", name: "Peacock" },
  { id: "bbc-iplayer", name: "BBC iPlayer" },
  { id: "canal-plus", name: "Canal+" },
  { id: "mubi", name: "MUBI" },
  { id: "criterion-channel", name: "Criterion Channel" },
  { id: "starz", name: "Starz" },
  { id: "shudder", name: "Shudder" },
];

export const AVAILABILITY_KINDS = ["subscription", "rent", "buy"];

export const serviceIdSchema = z.enum(STREAMING_SERVICES.map((service) => service.id));

export function getServiceName(serviceId) {
  return STREAMING_SERVICES.find((service) => service.id === serviceId).name;
}
