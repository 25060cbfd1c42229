import type { ViewProps } from 'react-native';

/** Makes a view and its text one screen reader element that reads `label`. */
export function getGroupProps(label: string): ViewProps {
  return { accessible: true, role: 'group', 'aria-label': label };
}

/** Makes a graphic one screen reader element whose text equivalent is `label`. */
export function getImageProps(label: string): ViewProps {
  return { accessible: true, role: 'img', 'aria-label': label };
}

/** Joins the present `parts` into one label, with a pause after each. */
export function joinLabel(...parts: (string | false | null | undefined)[]): string {
  return parts
    .filter((part) => typeof part === 'string')
    .filter(Boolean)
    .map((part, index, all) =>
      index === all.length - 1 || /[.?!]”?$/.test(part) ? part : `${part}.`,
    )
    .join(' ');
}
