// Reading a key costs more than parsing its row, so the rows that are loaded at start share keys.
// A page holds a line per row, "<id><tab><JSON>", and a damaged line leaves the others readable.
import type { TableName } from '../stores/recordStore';

/** Even with the longest texts and job lists, a page stays below Android's 2 MB per value. */
const ROWS_PER_PAGE: Partial<Record<TableName, number>> = {
  client: 25,
  job: 25,
  summary: 10,
  jobDraft: 1,
};
const DEFAULT_ROWS_PER_PAGE = 100;

/** Each row's line, by the row's id. */
type Page = Map<string, string>;

export function parsePage(text: string): Page {
  const lines = text.split('\n').filter((line) => line !== '');
  return new Map(lines.map((line) => [line.slice(0, line.indexOf('\t')), line]));
}

export function serializePage(page: Page): string {
  return [...page.values()].join('\n');
}

export function getLineJson(line: string): string {
  return line.slice(line.indexOf('\t') + 1);
}

/** An undefined `value` deletes the row. */
export function setPageRow(page: Page, id: string, value: unknown): void {
  if (value === undefined) page.delete(id);
  else page.set(id, `${id}\t${JSON.stringify(value)}`);
}

/** Which page holds each row of one table. A row stays in the page that it was first given. */
export class PageIndex {
  private readonly pageKeysById = new Map<string, string>();

  constructor(private readonly table: TableName) {}

  addRow(id: string, pageKey: string): void {
    this.pageKeysById.set(id, pageKey);
  }

  /** Assigns a new row to the last page. */
  getPageKey(id: string): string {
    let pageKey = this.pageKeysById.get(id);
    if (pageKey === undefined) {
      const rowsPerPage = ROWS_PER_PAGE[this.table] ?? DEFAULT_ROWS_PER_PAGE;
      pageKey = `${this.table}/${Math.floor(this.pageKeysById.size / rowsPerPage)}`;
      this.addRow(id, pageKey);
    }
    return pageKey;
  }
}
