import { aPlanner } from '../../../test/support/planner';
import { TUESDAY } from '../../../test/support/records';
import { changeDayStart } from './commands';

it('says so when a new day start changes which day it is', async () => {
  const planner = await aPlanner({ now: `${TUESDAY}T05:30` });

  const outcome = await planner.dispatch(changeDayStart(6));

  expect(outcome.message).toContain('That makes it Monday');
});
