import { useMemo } from "react";
import { useBlockedIds } from "../../hooks/useBlockedIds";
import { groupEvents, insertAdRows } from "../../utils/feedRows";
import { SkeletonRows } from "../common/Skeleton";
import { VirtualList } from "../common/VirtualList";
import { AdSlot } from "../pro/AdSlot";
import { EventCard } from "./EventCard";

/** A new event leaves the rows being read in place, and scrolls into view only near the top. */
const CONTENT_POSITION = { autoscrollToTopThreshold: 120 };

function renderRow({ item: row }) {
  return row.type === "ad" ? <AdSlot /> : <EventCard events={row.events} />;
}

/** Lists events, which are newest first, in runs. The remaining props go to VirtualList. */
export function EventList({ events, hasAds = false, ...listProps }) {
  const blockedIds = useBlockedIds();
  const rows = useMemo(() => {
    const eventRows = groupEvents(events.filter((event) => !blockedIds.includes(event.actorId)));
    return hasAds ? insertAdRows(eventRows) : eventRows;
  }, [events, blockedIds, hasAds]);

  return (
    <VirtualList
      data={rows}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      skeleton={<SkeletonRows variant="card" count={3} />}
      maintainVisibleContentPosition={CONTENT_POSITION}
      {...listProps}
    />
  );
}
