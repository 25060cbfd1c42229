import methodGroups from './methods.json';

/** One formula or norm, as the Sources screen explains it. */
export interface Method {
  title: string;
  paragraphs: string[];
  /** Names the part that is Spryway's own planning assumption and not a published result. */
  assumption: string | null;
  sourceKeys: string[];
}

export const METHOD_GROUPS: readonly { title: string; methods: Method[] }[] = methodGroups;
