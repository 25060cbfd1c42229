import { getAction } from '@/lib/content/actions/action-library';
import type { Domain } from '@/lib/content/taxonomy';

import { getWeekStart, WEEKDAY_INDEXES, WEEKDAY_NAMES } from './calendar';
import type { WidgetSnapshot, WidgetWeek } from './widget-snapshot';

const HOME_URL = 'spryway:///';
const CHECK_IN_URL = `${HOME_URL}check-in`;
const CHECK_IN_LINK = {
  text: 'Check-in due',
  label: 'Your weekly check-in is due.',
  url: CHECK_IN_URL,
};

const MESSAGES = {
  notSetUp: { title: 'Keep doing what you love', detail: 'Tap to start', url: HOME_URL },
  newWeek: { title: 'A new week is here', detail: 'Tap to check in', url: CHECK_IN_URL },
  // Other people can see a widget, so this text must not reveal that a pause is active.
  neutral: { title: 'Spryway', detail: 'Tap to open', url: HOME_URL },
};

export interface WidgetLink {
  /** The screen reader's text. */
  label: string;
  url: string;
}

/** Absent values are omitted, never null, because iOS stores the content in UserDefaults. */
export interface WidgetContent {
  state: keyof typeof MESSAGES | 'active' | 'done';
  title: string;
  detail: string;
  /** Describes and opens the whole widget. For the sizes that are one tap target. */
  link: WidgetLink;
  action?: WidgetAction;
  /** Present while the check-in is due beside an action. */
  checkIn?: WidgetLink & { text: string };
}

export interface WidgetAction extends WidgetLink {
  domain: Domain;
  /** From 0 to 1. */
  progress: number;
  /** Monday to Sunday. */
  days: { initial: string; isLogged: boolean }[];
}

function getMessageContent(state: keyof typeof MESSAGES): WidgetContent {
  const { title, detail, url } = MESSAGES[state];
  return { state, title, detail, link: { label: `${title}. ${detail}.`, url } };
}

function formatProgress(loggedDayCount: number, daysPerWeek: number): string {
  return daysPerWeek === 1 ? 'Just once' : `${loggedDayCount} of ${daysPerWeek} days`;
}

function getWeekContent(week: WidgetWeek): WidgetContent {
  const { actionKey, isDone, loggedWeekdays, isCheckInDue } = week;
  const { title, domains, daysPerWeek } = getAction(actionKey);
  const detail = isDone ? 'Done' : formatProgress(loggedWeekdays.length, daysPerWeek);
  const link = { label: `This week: ${title}. ${detail}.`, url: `${HOME_URL}action/${actionKey}` };
  const content: WidgetContent = {
    state: isDone ? 'done' : 'active',
    title,
    detail,
    link,
    action: {
      ...link,
      domain: domains[0],
      progress: isDone ? 1 : Math.min(1, loggedWeekdays.length / daysPerWeek),
      days: WEEKDAY_INDEXES.map((weekday) => ({
        initial: WEEKDAY_NAMES[weekday].charAt(0),
        isLogged: loggedWeekdays.includes(weekday),
      })),
    },
  };
  if (!isCheckInDue) return content;

  // Home is the one screen that shows both the action and the due check-in.
  const homeLink = { label: `${link.label} ${CHECK_IN_LINK.label}`, url: HOME_URL };
  return { ...content, link: homeLink, checkIn: CHECK_IN_LINK };
}

/** Returns what a widget shows at `now`, which can be weeks after `snapshot` was published. */
export function getWidgetContent(snapshot: WidgetSnapshot, now: Date): WidgetContent {
  const { isSetupComplete, week } = snapshot;
  if (!isSetupComplete) return getMessageContent('notSetUp');
  if (!week) return getMessageContent('neutral');
  return getWeekStart(now) > week.weekStart ? getMessageContent('newWeek') : getWeekContent(week);
}
