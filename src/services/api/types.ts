/** The part of a generated operation's result that hooks read. */
export type ApiCall<Data> = Promise<{ data: Data }>;

export interface CursorPage<Item> {
  items: Item[];
  nextCursor: string | null;
}
