import { launch } from '../launch.fixture';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { at } from '../../models/examples.fixture';
import { levelOf } from '../../models/rewards/jar';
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

/** Kit and Sam have nine stars each, and "treat" costs six. */
async function savers() {
  const app = await launch(undefined, at('2027-01-11 07:30'));
  const ids = [];
  for (const name of ['Kit', 'Sam']) {
    const routineKey = await app.addChild(name, ...['A', 'B', 'C'].map((title) => ({ title, stars: 3 })));
    const key = { ...routineKey, day: '2027-01-11' };
    await app.runs.start(app.routines.get(routineKey), key.day);
    for (const { id } of app.routines.get(routineKey).tasks) await app.runs.finishTask(key, id);
    ids.push(key.childId);
  }
  const [rewards, edits] = [app.get(Rewards), app.get(RewardEdits)];
  await edits.save(TREAT, 'treat');
  const celebrate = async (id) => {
    for (const each of rewards.uncheeredOf(id)) await rewards.markCheered(each);
  };
  /** Gives its undo. */
  const redeem = async (id, rewardId) => {
    await edits.redeem(id, rewardId);
    const redemption = rewards.uncheeredOf(id).at(-1);
    return () => edits.undoRedemption(redemption.id);
  };
  return { app, rewards, edits, ids, kit: ids[0], celebrate, redeem };
}

const jarsIn = (rewards, ids) =>
  ids.map((id) => ({ jar: rewards.jarOf(id), balance: rewards.balanceOf(id) }));

it('a full jar stays full when a second reward is added, or becomes the child’s', async () => {
  const { app, rewards, edits, ids } = await savers();
  await edits.save({ ...TREAT, cost: 50, childIds: [ids[0]] }, 'dear');
  await edits.save({ ...TREAT, cost: 50 }, 'dear');
  for (const each of [rewards, (await launch(app.sqlite)).get(Rewards)])
    expect(ids.map((id) => levelOf(each.jarOf(id)))).toEqual([1, 1]);
});

it('the jar is full again once a celebrated redemption is undone, unless another goal was picked', async () => {
  const { rewards, edits, kit, celebrate, redeem } = await savers();
  await edits.save({ ...TREAT, cost: 50 }, 'dear');
  for (const pick of [null, 'dear']) {
    const undo = await redeem(kit, 'treat');
    await celebrate(kit);
    expect(rewards.jarOf(kit).goal).toBeUndefined();
    if (pick) await rewards.pickGoal(kit, pick);
    await Promise.all([undo(), undo()]);
    expect(rewards.jarOf(kit)).toMatchObject({ goal: { id: pick ?? 'treat' }, stars: 9 });
  }
});

it('an only reward that is deleted and brought back beside a new one is still in the jar', async () => {
  const { rewards, edits, kit } = await savers();
  const undo = await edits.delete('treat');
  await edits.save({ ...TREAT, cost: 50 });
  await undo();
  expect(levelOf(rewards.jarOf(kit))).toBe(1);
});

it('a redemption shows although every read after its commit fails', async () => {
  const { app, rewards, edits, kit } = await savers();
  const executeSet = app.sqlite.executeSet.bind(app.sqlite);
  vi.spyOn(app.sqlite, 'executeSet').mockImplementation((options) => {
    vi.spyOn(app.sqlite, 'query').mockImplementation(() => {
      throw new Error('disk I/O error');
    });
    return executeSet(options);
  });
  await edits.redeem(kit, 'treat');
  expect([rewards.balanceOf(kit), rewards.uncheeredOf(kit).length]).toEqual([3, 1]);
});

it('the balance is checked against what is stored, whatever memory says', async () => {
  const { app, rewards, edits, kit } = await savers();
  await edits.redeem(kit, 'treat');
  rewards.show(() => ({ spent: new Map() }));
  await expect(edits.redeem(kit, 'treat')).rejects.toThrow('3 more stars needed');
  expect(app.sqlite.rows('SELECT cost FROM redemptions;')).toEqual([{ cost: 6 }]);
});

it('in any state, a deletion or redemption and its undo leave every jar as it was', async () => {
  const choice = { child: fc.nat(1), pick: fc.nat(11) };
  const step = fc.record({
    type: fc.constantFrom('save', 'save', 'pick', 'redeem', 'celebrate', 'celebrated', 'delete'),
    ...choice,
  });
  const change = fc.record({
    type: fc.constantFrom('delete', 'redeem', 'celebrated', 'celebrated'),
    ...choice,
  });
  const reached = { fullJar: 0, noGoal: 0, goalEnded: 0, goalDeleted: 0 };
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(step, change), { minLength: 6, maxLength: 10 }), async (rounds) => {
      const { app, rewards, edits, ids, celebrate, redeem } = await savers();
      // Kit begins with a full jar, and Sam with a goal just reached.
      await edits.save({ ...TREAT, cost: 1 }, 'r0');
      await rewards.pickGoal(ids[1], 'r0');
      await redeem(ids[1], 'r0');
      await celebrate(ids[1]);
      /** Gives the undo, if there is one. */
      const act = async ({ type, child, pick }) => {
        const id = ids[child];
        const before = rewards.jarOf(id)?.goal;
        const reward = rewards.of(id)[pick % rewards.of(id).length];
        if (type === 'save') {
          await edits.save(
            { ...TREAT, cost: 1 + (pick % 4), childIds: pick > 8 ? [id] : null },
            `r${pick % 3}`,
          );
          if (before) expect(rewards.jarOf(id).goal?.id).toBe(before.id);
        } else if (type === 'celebrate') await celebrate(id);
        else if (reward && type === 'pick') await rewards.pickGoal(id, reward.id);
        else if (reward && type === 'delete') return edits.delete(reward.id);
        else if (reward && reward.cost <= rewards.balanceOf(id)) {
          const undo = await redeem(id, reward.id);
          if (type === 'celebrated') await rewards.markCheered(rewards.uncheeredOf(id).at(-1));
          return undo;
        }
        return undefined;
      };
      for (const [first, undone] of rounds) {
        await act(first);
        const before = jarsIn(rewards, ids);
        const undo = await act(undone);
        if (!undo) continue;
        const [was, is] = [before[undone.child].jar, rewards.jarOf(ids[undone.child])];
        reached.fullJar += Number(levelOf(was) === 1);
        reached.noGoal += Number(!was.goal);
        if (was.goal?.id !== is?.goal?.id) reached[undone.type === 'delete' ? 'goalDeleted' : 'goalEnded']++;
        await undo();
        await undo();
        expect(jarsIn(rewards, ids)).toEqual(before);
      }
      expect(jarsIn((await launch(app.sqlite)).get(Rewards), ids)).toEqual(jarsIn(rewards, ids));
    }),
    { seed: 38, numRuns: 30 },
  );

  for (const [state, count] of Object.entries(reached)) expect(count, state).toBeGreaterThanOrEqual(15);
});
