const PAGE_SIZE = 100;

/** Awaits `handleDocument(reference)`, which must take the document out of query, for each match. */
export async function drainQuery(query, handleDocument) {
  let page;
  do {
    page = await query.select().limit(PAGE_SIZE).get();
    await Promise.all(page.docs.map((snapshot) => handleDocument(snapshot.ref)));
  } while (page.size === PAGE_SIZE);
}
