import { sumBy } from 'es-toolkit/math';
import type { CellValue, Row, Style, Workbook, Worksheet } from 'exceljs';
import { LIGHT_COLORS, type ColorRole } from '../../theme/colors';

const A4_PAPER_SIZE = 9;
/** A spreadsheet keeps such a cell as text even after the user edits it. */
const TEXT_FORMAT = '@';
/** In points. `max` is Excel's limit. */
const ROW_HEIGHT = { perLine: 15, padding: 5, highlighted: 26, max: 409 };

export interface TableColumn<Key extends string> {
  key: Key;
  header: string;
  /** In characters. */
  width: number;
  /** Unset for a column of text. */
  numberFormat?: string;
  isCentered?: boolean;
}

type TableRow<Key extends string> = Partial<Record<Key, CellValue>>;

interface Table<Key extends string> {
  sheetName: string;
  columns: TableColumn<Key>[];
  rows: TableRow<NoInfer<Key>>[];
  /** A string is a label. A number is the cached result of the column's SUM formula. */
  totalRow: Partial<Record<NoInfer<Key>, string | number>>;
}

const getColor = (role: ColorRole) => ({ argb: LIGHT_COLORS[role].replace('#', 'FF') });

const createFont = (role: ColorRole, bold = false) => ({
  name: 'Calibri',
  size: 11,
  bold,
  color: getColor(role),
});

/** The file format reads "_x0041_" as "A" unless its first underscore is escaped. */
function escapeCellText(text: string): string {
  return text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
}

/** Assumes that wrapping at words leaves a tenth of each line empty. */
function estimateHeight(text: string, columnWidth: number): number {
  const charactersPerLine = columnWidth * 0.9;
  const lineCount = sumBy(
    text.split('\n'),
    (line) => Math.ceil(line.length / charactersPerLine) || 1,
  );
  return lineCount * ROW_HEIGHT.perLine + ROW_HEIGHT.padding;
}

function createCellStyle({ numberFormat, isCentered }: TableColumn<string>): Partial<Style> {
  const edge = numberFormat ? 'right' : 'left';
  return {
    numFmt: numberFormat ?? TEXT_FORMAT,
    font: createFont('onSurface'),
    border: { bottom: { style: 'thin', color: getColor('surfaceVariant') } },
    alignment: { horizontal: isCentered ? 'center' : edge, vertical: 'middle', wrapText: true },
  };
}

/** Adds a sheet with a frozen header in row 1, the rows, and a row of totals. */
export function addTableSheet<Key extends string>(
  workbook: Workbook,
  { sheetName, columns, rows, totalRow }: Table<Key>,
): Worksheet {
  const sheet = workbook.addWorksheet(sheetName, {
    views: [{ state: 'frozen', ySplit: 1, showGridLines: false }],
    pageSetup: {
      paperSize: A4_PAPER_SIZE,
      orientation: 'landscape',
      fitToPage: true,
      fitToHeight: 0,
      printTitlesRow: '1:1',
    },
  });
  sheet.columns = columns.map(({ key, width }) => ({ key, width }));
  // exceljs serializes each distinct style object, so the cells of a column share one.
  const styledColumns = columns.map((column) => ({ ...column, style: createCellStyle(column) }));

  function addRow(getValue: (column: TableColumn<Key>) => CellValue) {
    const row = sheet.addRow([]);
    let rowHeight = 0;
    for (const column of styledColumns) {
      const cell = row.getCell(column.key);
      const value = getValue(column);
      cell.value = typeof value === 'string' ? escapeCellText(value) : value;
      cell.style = column.style;
      const cellHeight = estimateHeight(typeof value === 'string' ? value : '', column.width);
      // Centered text that overflows its row would hide its beginning.
      if (cellHeight > ROW_HEIGHT.max)
        cell.style = { ...cell.style, alignment: { ...cell.alignment, vertical: 'top' } };
      rowHeight = Math.max(rowHeight, cellHeight);
    }
    // Not every viewer fits a row to its wrapped text.
    row.height = Math.min(rowHeight, ROW_HEIGHT.max);
    return row;
  }

  function highlightRow(row: Row, background: ColorRole, text: ColorRole) {
    row.height = ROW_HEIGHT.highlighted;
    row.eachCell({ includeEmpty: true }, (cell) => {
      cell.style = {
        numFmt: cell.numFmt,
        font: createFont(text, true),
        fill: { type: 'pattern', pattern: 'solid', fgColor: getColor(background) },
        alignment: cell.alignment,
      };
    });
  }

  function getTotalValue({ key }: TableColumn<Key>): CellValue {
    const total = totalRow[key];
    if (typeof total !== 'number' || rows.length === 0) return total;
    const { letter } = sheet.getColumn(key);
    return { formula: `SUM(${letter}2:${letter}${rows.length + 1})`, result: total };
  }

  const headerRow = addRow((column) => column.header);
  highlightRow(headerRow, 'primary', 'onPrimary');
  for (const row of rows) addRow((column) => row[column.key]);
  highlightRow(addRow(getTotalValue), 'secondaryContainer', 'onSecondaryContainer');
  return sheet;
}

/** Adds lines of text below the table, after an empty row. */
export function addFootnotes(sheet: Worksheet, footnotes: readonly string[]): void {
  sheet.addRow([]);
  for (const footnote of footnotes)
    sheet.addRow([escapeCellText(footnote)]).getCell(1).font = createFont('onSurfaceVariant');
}
