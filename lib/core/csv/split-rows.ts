import { parse as parseCsv } from 'papaparse';

import { AppError } from '../errors';

export type Row = readonly string[];

export interface SplitText {
  rows: Row[];
  delimiter: string;
}

/** In order of precedence: a comma may be a decimal mark, so it is a delimiter only by default. */
const EXPLICIT_DELIMITERS = [';', '\t', '|'];
const SAMPLE_LENGTH = 4000;
const MAX_LINE_COUNT = 1_000_000;
/** Workbooks, images and UTF-16 text contain NUL bytes; PDF, HTML, XML and JSON have a prefix. */
const NON_CSV_PATTERN = /\0|^\s*(PK\x03|%PDF|<|\{|\[\s*\{)/;
const DATA_LINE_PATTERN = /\d[:./-]\d\d|\d{4}/;

function findDelimiter(sample: string): string {
  const dataLines = sample.split('\n').filter((line) => DATA_LINE_PATTERN.test(line));
  const isInMostLines = (delimiter: string) =>
    dataLines.filter((line) => line.includes(delimiter)).length * 2 > dataLines.length;
  return EXPLICIT_DELIMITERS.find(isInMostLines) ?? ',';
}

/** Keeps only quotes that enclose a cell on one line. Any other would swallow the rows after it. */
function removeStrayQuotes(text: string, delimiter: string): string {
  if (!text.includes('"')) return text;
  const quotedCell = `"(?:[^"\\n]|""){0,200}"(?=[${delimiter}]|$)`;
  // A spreadsheet that opened the file as one column quotes each whole line.
  const unwrapped = text.replace(/^"([^"\n]*)"$/gm, '$1');
  return unwrapped.replace(new RegExp(`(${quotedCell})|"`, 'gm'), '$1');
}

/** Returns one row for each line of `text`, so a row's index gives its line number. */
export function splitRows(text: string): SplitText {
  if (NON_CSV_PATTERN.test(text.slice(0, SAMPLE_LENGTH))) {
    throw new AppError('not-csv', 'text starts with binary data or markup');
  }
  const normalized = text.replaceAll('\r\n', '\n').replaceAll('\r', '\n');
  const delimiter = findDelimiter(normalized.slice(0, SAMPLE_LENGTH));
  const { data: rows } = parseCsv<string[]>(removeStrayQuotes(normalized, delimiter), {
    delimiter,
    newline: '\n',
    preview: MAX_LINE_COUNT + 1,
  });
  if (rows.length > MAX_LINE_COUNT) {
    throw new AppError('too-large', `text has more than ${MAX_LINE_COUNT} lines`);
  }
  return { rows, delimiter };
}
