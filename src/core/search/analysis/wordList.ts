/** Lets a long list of words be written as running text. */
export function wordList(text: string): string[] {
  return text.replace(/\n/g, " ").split(" ").filter(Boolean);
}
