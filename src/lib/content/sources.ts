import sources from './sources.json';

export interface Source {
  key: string;
  shortName: string;
  citation: string;
  url: string;
}

export const SOURCES: readonly Source[] = sources;

const sourcesByKey = new Map(SOURCES.map((source) => [source.key, source]));

export function getSource(sourceKey: string): Source {
  const source = sourcesByKey.get(sourceKey);
  if (!source) throw new RangeError(`sourceKey "${sourceKey}" is not in sources.json`);
  return source;
}
