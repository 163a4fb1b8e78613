/** Splits items, in order, into arrays whose items serialize to at most maxBytes of JSON. */
export function chunkByBytes(items, maxBytes) {
  const chunks = [];
  let remainingBytes = 0;
  for (const item of items) {
    const itemBytes = Buffer.byteLength(`${JSON.stringify(item)},`);
    if (itemBytes > remainingBytes) {
      chunks.push([]);
      remainingBytes = maxBytes;
    }
    chunks.at(-1).push(item);
    remainingBytes -= itemBytes;
  }
  return chunks;
}
