import { launch } from '../launch.fixture';
import { expect, it } from 'vitest';
import { at } from '../../models/examples.fixture';
import { levelOf } from '../../models/rewards/jar';
import { MAX_REWARDS } from '../../models/rewards/reward';
import { describeBalance } from '../../models/rewards/reward-edits';
import { RewardEdits } from './reward-edits';
import { Rewards } from './rewards';

const TREAT = {
  title: 'Treat',
  titleKey: null,
  picture: 'pizza',
  photo: null,
  cost: 6,
  childIds: null,
} as const;

async function withTenStars() {
  const app = await launch(undefined, at('2027-01-11 07:30'));
  const routineKey = await app.addChild(
    'Kit',
    ...[3, 3, 3, 1].map((stars, index) => ({ title: `T${index}`, stars })),
  );
  const key = { ...routineKey, day: '2027-01-11' };
  await app.runs.start(app.routines.get(routineKey), key.day);
  for (const { id } of app.routines.get(routineKey).tasks) await app.runs.finishTask(key, id);
  const [rewards, edits] = [app.get(Rewards), app.get(RewardEdits)];
  await edits.save(TREAT, 'treat');
  return { app, rewards, edits, kit: routineKey.childId };
}

it('10 stars, cost 6, redeemed twice at once: one redemption, 4 to spend, 10 stars', async () => {
  const { app, rewards, edits, kit } = await withTenStars();
  const [first, second] = await Promise.allSettled([edits.redeem(kit, 'treat'), edits.redeem(kit, 'treat')]);
  expect([first.status, second.reason.message]).toEqual([
    'fulfilled',
    'Not redeemed: 2 more stars needed for “Treat”.',
  ]);
  expect([rewards.balanceOf(kit), app.runs.earningsOf(kit).stars]).toEqual([4, 10]);
  expect(describeBalance(rewards.balanceOf(kit))).toBe('4 stars to spend');
  expect(await edits.logOf(kit, 9)).toHaveLength(1);
});

it('the log keeps the title and cost as they were, and undoing gives that cost back', async () => {
  const { rewards, edits, kit } = await withTenStars();
  await edits.redeem(kit, 'treat');
  await edits.save({ ...TREAT, title: 'Feast', cost: 400 }, 'treat');
  await edits.delete('treat');
  const [entry] = await edits.logOf(kit, 9);
  expect(entry).toMatchObject({ title: 'Treat', cost: 6 });
  await edits.undoRedemption(entry.id);
  expect([rewards.balanceOf(kit), rewards.uncheeredOf(kit), rewards.jarOf(kit)]).toEqual([10, [], null]);
});

it('the jar stays full until the reward is celebrated, and then asks for a new goal', async () => {
  const { rewards, edits, kit } = await withTenStars();
  await edits.save({ ...TREAT, cost: 11 }, 'dear');
  await rewards.pickGoal(kit, 'dear');
  await (
    await edits.delete('dear')
  )();
  expect(rewards.jarOf(kit).goal.id).toBe('dear');
  expect(levelOf(rewards.jarOf(kit))).toBeLessThan(0.85);
  await rewards.pickGoal(kit, 'treat');
  await edits.redeem(kit, 'treat');
  expect(levelOf(rewards.jarOf(kit))).toBe(1);
  await rewards.markCheered(rewards.uncheeredOf(kit)[0]);
  expect(rewards.jarOf(kit)).toMatchObject({ goal: undefined, stars: 4 });
});

it('deleting a child never turns their reward into everyone’s', async () => {
  const { app, rewards, edits, kit } = await withTenStars();
  const { childId: sam } = await app.addChild('Sam');
  await edits.save({ ...TREAT, childIds: [sam] }, 'treat');
  await app.family.deleteChild(sam);
  expect(rewards.of(kit)).toEqual([]);
  await expect(edits.redeem(kit, 'treat')).rejects.toThrow('not one of this child’s');
});

it('refuses a bad cost, a long title and one reward too many', async () => {
  const { edits } = await withTenStars();
  for (const cost of [0, 501, 1.5, NaN])
    await expect(edits.save({ ...TREAT, cost })).rejects.toThrow('from 1 to 500');
  await expect(edits.save({ ...TREAT, title: 'x'.repeat(41) })).rejects.toThrow('at most 40');
  for (let count = 1; count < MAX_REWARDS; count++) await edits.save(TREAT);
  await expect(edits.save(TREAT)).rejects.toThrow('up to 100');
});

it('one child’s reward stays theirs alone, also after a restart', async () => {
  const { app, edits, kit } = await withTenStars();
  const { childId: sam } = await app.addChild('Sam');
  await edits.save({ ...TREAT, childIds: [sam] }, 'treat');
  for (const each of [app, await launch(app.sqlite)])
    expect([kit, sam].map((id) => each.get(Rewards).of(id).length)).toEqual([0, 1]);
});

it('a celebration leaves a sibling who saves for the same reward their goal', async () => {
  const { app, rewards, edits, kit } = await withTenStars();
  const { childId: sam } = await app.addChild('Sam');
  for (const id of [kit, sam]) await rewards.pickGoal(id, 'treat');
  await edits.redeem(kit, 'treat');
  await rewards.markCheered(rewards.uncheeredOf(kit)[0]);
  for (const each of [rewards, (await launch(app.sqlite)).get(Rewards)])
    expect([kit, sam].map((id) => each.goalIdOf(id))).toEqual([undefined, 'treat']);
});
