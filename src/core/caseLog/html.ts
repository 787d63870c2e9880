const ENTITIES: Record<string, string> = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;" };

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => ENTITIES[character] ?? character);
}

/** The app's light colours, by role. */
type PrintColors = Record<"heading" | "body" | "quiet" | "accent" | "divider", string>;

export interface PrintStyle {
  language: string;
  colors: PrintColors;
}

// Lines, not fills, carry the design, because phones and printers leave backgrounds out.
const BASE_CSS = `
@page { margin: 36pt }
* { box-sizing: border-box; margin: 0; padding: 0 }
html { -webkit-text-size-adjust: none; text-size-adjust: none }
body { font-family: Helvetica, Roboto, Arial, sans-serif; color: var(--body); overflow-wrap: break-word }
h1 { color: var(--heading); letter-spacing: -0.01em }
h2 { color: var(--accent); font-size: 10.5px; letter-spacing: 0.08em; text-transform: uppercase }
table { width: 100%; border-collapse: collapse; table-layout: fixed }
th, td { text-align: left; vertical-align: top; white-space: pre-wrap }`;

/** A whole page, whose policy lets it run no script and load nothing. */
export function htmlDocument(
  title: string,
  { language, colors }: PrintStyle,
  css: string,
  body: string,
): string {
  const variables = Object.entries(colors).map(([role, color]) => `--${role}: ${color}`);
  return `<!DOCTYPE html>
<html lang="${language}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escapeHtml(title)}</title>
<style>:root { ${variables.join("; ")} }${BASE_CSS}${css}</style></head>
<body>${body}</body></html>`;
}
