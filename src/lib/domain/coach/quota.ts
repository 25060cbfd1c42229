export const FREE_WEEKLY_MESSAGE_COUNT = 3;

/** Returns Infinity when `isUnlimited`. */
export function getRemainingMessageCount(sentCount: number, isUnlimited: boolean): number {
  return isUnlimited ? Infinity : Math.max(0, FREE_WEEKLY_MESSAGE_COUNT - sentCount);
}

export function formatQuota(remainingCount: number): string {
  return remainingCount === Infinity
    ? 'Ask as much as you like'
    : `${remainingCount} of ${FREE_WEEKLY_MESSAGE_COUNT} left this week`;
}
