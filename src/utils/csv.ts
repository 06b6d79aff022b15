import Papa from 'papaparse';

// Excel reads a file without it as Windows-1252.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa's own pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

/** A spreadsheet shows every cell as text, also one that looks like a formula. */
export function formatCsv(rows: string[][]): string {
  return (
    BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })
  );
}
