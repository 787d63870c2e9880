import { PAGE } from "./logLayout";

/** A table row that can be cut between its lines. */
export interface Strip {
  /** The lines of each cell. */
  cells: string[][];
  /** Its height apart from its lines. */
  spacing: number;
  html(texts: string[]): string;
}

export interface Pager {
  /** The rows of each page so far. */
  pages: string[][];
  /** Keeps one case's strips together, unless they are long. `resumed` heads the rest of it. */
  add(strips: Strip[], resumed: () => Strip): void;
  hasRoom(height: number): boolean;
}

const LEAST_LINES = 3;

const lineCount = (strip: Strip): number => Math.max(1, ...strip.cells.map((cell) => cell.length));
export const heightOf = (strip: Strip): number => lineCount(strip) * PAGE.line + strip.spacing;

export function stripHtml(strip: Strip, from = 0, to?: number): string {
  return strip.html(strip.cells.map((lines) => lines.slice(from, to).join("")));
}

/**
 * WebKit, which prints on iOS, does not repeat a table's header. So the log is cut into pages here,
 * and each page gets a table of its own.
 */
export function createPager(pageRoom: number, firstPageRoom: number): Pager {
  let rows: string[] = [];
  let room = firstPageRoom;
  const pages = [rows];

  function turnPage(): void {
    pages.push((rows = []));
    room = pageRoom;
  }
  function put(strip: Strip, from: number, count: number): void {
    rows.push(stripHtml(strip, from, from + count));
    room -= count * PAGE.line + strip.spacing;
  }
  function flow(strip: Strip, resumed: () => Strip): void {
    const lines = lineCount(strip);
    for (let done = 0; done < lines;) {
      const count = Math.min(lines - done, Math.floor((room - strip.spacing) / PAGE.line));
      if (count >= Math.min(lines - done, LEAST_LINES)) {
        put(strip, done, count);
        done += count;
      } else {
        turnPage();
        put(resumed(), 0, 1);
      }
    }
  }

  return {
    pages,
    hasRoom: (height) => height <= room,
    add(strips, resumed) {
      const height = strips.reduce((sum, strip) => sum + heightOf(strip), 0);
      if (height > room && room < pageRoom / 3) turnPage();
      for (const strip of strips) flow(strip, resumed);
    },
  };
}
