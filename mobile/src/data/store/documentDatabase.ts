import { group } from 'd3-array';
import { chunk } from 'es-toolkit/array/chunk';
import type { KeyValueDatabase } from '@/services';
import { getKeyPrefix } from './storageKeys';

/** At three UTF-8 bytes per character this stays under Android's 2 MB row limit. */
const MAX_PAGE_LENGTH = 400_000;
const PAGE_SEPARATOR = '#';
const EMPTY_PAGE = '[]';

/** A JSON array. An empty document and an absent one are equivalent. */
export type StoredDocument = readonly unknown[];

export interface DocumentReadResult {
  items: StoredDocument;
  /** Raw text of each page that is not a JSON array of objects. */
  unreadablePages: string[];
}

function getPageKey(key: string, pageIndex: number): string {
  return pageIndex === 0 ? key : `${key}${PAGE_SEPARATOR}${pageIndex}`;
}

function serializePages(items: StoredDocument): string[] {
  if (items.length === 0) return [];
  const text = JSON.stringify(items);
  if (text.length <= MAX_PAGE_LENGTH || items.length === 1) return [text];
  const pageCount = Math.ceil(text.length / MAX_PAGE_LENGTH) + 1;
  return chunk(items, Math.ceil(items.length / pageCount)).flatMap(serializePages);
}

function parsePage(text: string): unknown[] | null {
  try {
    const items: unknown = JSON.parse(text);
    return Array.isArray(items) && items.every((item) => typeof item === 'object' && item !== null)
      ? items
      : null;
  } catch {
    return null;
  }
}

/** Stores arrays of any size as pages in a key-value database. Calls must not overlap. */
export class DocumentDatabase {
  private readonly pageCounts = new Map<string, number>();

  private constructor(
    private readonly database: KeyValueDatabase,
    private readonly reportError: (error: unknown) => void,
  ) {}

  static async open(
    database: KeyValueDatabase,
    reportError: (error: unknown) => void,
  ): Promise<DocumentDatabase> {
    const documents = new DocumentDatabase(database, reportError);
    for (const pageKey of await database.getAllKeys()) {
      const [key = pageKey, pageIndex = 0] = pageKey.split(PAGE_SEPARATOR);
      documents.pageCounts.set(
        key,
        Math.max(documents.pageCounts.get(key) ?? 0, Number(pageIndex) + 1),
      );
    }
    return documents;
  }

  /** Returns the stored keys grouped by prefix, each group in ascending order. */
  listKeysByPrefix(): Map<string, string[]> {
    const groups = group(this.pageCounts.keys(), getKeyPrefix);
    groups.forEach((keys) => keys.sort());
    return groups;
  }

  async readDocuments(keys: readonly string[]): Promise<Map<string, DocumentReadResult>> {
    const values = await this.database.getMany(keys.flatMap((key) => this.listPageKeys(key)));
    const results = new Map<string, DocumentReadResult>();
    for (const key of keys) {
      const result: DocumentReadResult = { items: [], unreadablePages: [] };
      for (const pageKey of this.listPageKeys(key)) {
        const text = values[pageKey] ?? EMPTY_PAGE;
        const items = parsePage(text);
        if (items) result.items = result.items.concat(items);
        else result.unreadablePages.push(text);
      }
      results.set(key, result);
    }
    return results;
  }

  /** Replaces every document in `documents` atomically. */
  async writeDocuments(documents: ReadonlyMap<string, StoredDocument>): Promise<void> {
    const entries: Record<string, string> = {};
    const nextPageCounts = new Map<string, number>();
    const surplusPageKeys: string[] = [];
    for (const [key, items] of documents) {
      const pages = serializePages(items);
      pages.forEach((page, pageIndex) => {
        entries[getPageKey(key, pageIndex)] = page;
      });
      surplusPageKeys.push(...this.listPageKeys(key).slice(pages.length));
      nextPageCounts.set(key, pages.length);
    }
    // Removal is not atomic with `setMany`, so surplus pages are first emptied inside it.
    for (const pageKey of surplusPageKeys) entries[pageKey] = EMPTY_PAGE;
    await this.database.setMany(entries);
    nextPageCounts.forEach((pageCount, key) => {
      if (pageCount === 0) this.pageCounts.delete(key);
      else this.pageCounts.set(key, pageCount);
    });
    if (surplusPageKeys.length > 0)
      await this.database.removeMany(surplusPageKeys).catch(this.reportError);
  }

  private listPageKeys(key: string): string[] {
    return Array.from({ length: this.pageCounts.get(key) ?? 0 }, (_, pageIndex) =>
      getPageKey(key, pageIndex),
    );
  }
}
