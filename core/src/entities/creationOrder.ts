/** Orders oldest first. Equal `createdAt` values resolve by id, so that all devices agree. */
export function compareByCreation<Item extends { id: string; createdAt: number }>(
  first: Item,
  second: Item,
): number {
  return first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1);
}
