/** Lowercases `text`, removes apostrophes of any style and turns hyphens and line breaks into spaces. */
export function normalizeText(text: string): string {
  return text
    .replace(/['‘’`´ʼ]/g, '')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s-]+/g, ' ');
}

/** Combines regular expression sources into one pattern that matches whole words. */
export function createWordPattern(alternatives: readonly string[], flags?: string): RegExp {
  return new RegExp(`\\b(?:${alternatives.join('|')})\\b`, flags);
}

export type OptionalText = string | false | null | undefined;

/** Joins the present sentences of each paragraph with spaces, and the paragraphs with blank lines. */
export function joinParagraphs(...paragraphs: OptionalText[][]): string {
  return paragraphs
    .map((sentences) => sentences.filter(Boolean).join(' '))
    .filter(Boolean)
    .join('\n\n');
}
