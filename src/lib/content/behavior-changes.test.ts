import { getActionGroupKey } from './actions/action-definition';
import { ACTIONS } from './actions/action-library';
import { BEHAVIOR_CHANGES } from './behavior-changes';
import { SOURCES } from './sources';

describe.each(Object.entries(BEHAVIOR_CHANGES))('behavior change %s', (_, change) => {
  it('cites a bundled source', () => {
    expect(SOURCES.map(({ key }) => key)).toContain(change.sourceKey);
  });

  it('names actions of its own domain', () => {
    const groupKeys = ACTIONS.filter(({ domains }) => domains[0] === change.domain).map(
      getActionGroupKey,
    );
    expect(groupKeys).toEqual(expect.arrayContaining(change.actionGroupKeys));
  });
});
