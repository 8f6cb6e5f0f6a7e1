/** Returns ids in UUID format that count up in their first group. */
export function createIdGenerator() {
  let idCount = 0;
  return () => `${String(++idCount).padStart(8, '0')}-0000-4000-8000-000000000000`;
}
