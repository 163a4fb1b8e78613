import { act, renderHook } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { useHistoryPages } from "../../../hooks/useHistoryPages";

test.each([
  ["doubles the limit after a full page", 500, 100],
  ["keeps the limit after a short page", 49, 50],
])("%s", (_name, storedRowCount, expectedLimit) => {
  const useQuery = jest.fn(({ limit }) => ({
    data: { rows: range(Math.min(limit, storedRowCount)) },
  }));
  const { result } = renderHook(() => useHistoryPages(useQuery));

  act(() => result.current.listProps.onEndReached());

  expect(useQuery).toHaveBeenLastCalledWith({ limit: expectedLimit });
});
