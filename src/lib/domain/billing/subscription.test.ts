import { getYearlySavingPercent, type Plan } from './subscription';

describe('getYearlySavingPercent', () => {
  const monthly: Plan = { id: 'monthly', displayPrice: '$5.00', price: 5 };

  it.each([
    [30, 50],
    [30.01, 49],
    [70, 0],
  ])('for a yearly price of %d and a monthly price of 5 returns %i', (price, expected) => {
    const yearly: Plan = { id: 'yearly', displayPrice: `$${price}`, price };

    expect(getYearlySavingPercent([monthly, yearly])).toBe(expected);
  });

  it('returns 0 with a single plan', () => {
    expect(getYearlySavingPercent([monthly])).toBe(0);
  });
});
