/** Replaces each run of whitespace and NUL characters with one space, and trims the result. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\0]+/g, ' ').trim();
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
