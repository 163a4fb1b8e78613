import { readDiary, readReviews } from "../services/library/diary";
import { readMonthlyCounts, readStatistics, readTotals } from "../services/library/statistics";
import { api } from "./api";
import { createLibraryQuery } from "./liveQuery";

function createHistoryQuery(read, collectionIds) {
  return createLibraryQuery({ collectionIds, read: ({ database }, arg) => read(database, arg) });
}

const historyApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDiary: build.query(createHistoryQuery(readDiary, ["watchEntries", "reviews"])),
    getOwnReviews: build.query(createHistoryQuery(readReviews, ["reviews"])),
    getTotals: build.query(createHistoryQuery(readTotals, ["watchEntries", "reviews"])),
    getMonthlyCounts: build.query(createHistoryQuery(readMonthlyCounts, ["watchEntries"])),
    getStatistics: build.query(createHistoryQuery(readStatistics, ["watchEntries", "reviews"])),
  }),
});

export const {
  useGetDiaryQuery,
  useGetMonthlyCountsQuery,
  useGetOwnReviewsQuery,
  useGetStatisticsQuery,
  useGetTotalsQuery,
} = historyApi;
