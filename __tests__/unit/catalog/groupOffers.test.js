import { groupOffers } from "@backrow/domain/availability";

test("orders the groups as subscription, rent, buy and omits empty ones", () => {
  const services = [
    { serviceId: "prime-video", kind: "buy" },
    { serviceId: "netflix", kind: "subscription" },
  ];

  expect(groupOffers(services, []).map(({ kind }) => kind)).toEqual(["subscription", "buy"]);
});

test("lists the user's own services first", () => {
  const services = [
    { serviceId: "netflix", kind: "subscription" },
    { serviceId: "mubi", kind: "subscription" },
  ];

  expect(groupOffers(services, ["mubi"])[0].offers).toEqual([
    { serviceId: "mubi", isSubscribed: true },
    { serviceId: "netflix", isSubscribed: false },
  ]);
});

test("does not count a rental as part of a subscription", () => {
  const [group] = groupOffers([{ serviceId: "prime-video", kind: "rent" }], ["prime-video"]);

  expect(group.offers[0].isSubscribed).toBe(false);
});
