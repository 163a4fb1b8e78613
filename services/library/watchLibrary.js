/**
 * Calls `onData(await read())` now and after each change to one of collectionIds. Changes that
 * arrive during a read cause one more read. Returns a stop function.
 */
export function watchLibrary(database, { collectionIds, read }, onData, onError) {
  let isReading = false;
  let isStale = false;

  async function refreshData() {
    isStale = true;
    if (isReading) {
      return;
    }
    isReading = true;
    try {
      while (isStale) {
        isStale = false;
        onData(await read());
      }
    } catch (error) {
      onError(error);
    } finally {
      isReading = false;
    }
  }

  refreshData();
  return database.subscribe((changedIds) => {
    if (changedIds.some((id) => collectionIds.includes(id))) {
      refreshData();
    }
  });
}
