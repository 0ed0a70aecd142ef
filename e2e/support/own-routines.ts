import { PhoneSqlite } from '../../src/helpers/database/phone-sqlite.fixture';
import { writeRoutine } from '../../src/helpers/database/routine-writes';
import { type ChildPlan, familyFile } from '../../src/helpers/family/family-file.fixture';
import { addedRoutine, BLANK_ROUTINE } from '../../src/models/routines/own-routines';
import { readyRoutines } from '../../src/models/routines/ready-routines';
import { EVERY_DAY } from '../../src/models/routines/schedule';
import { routinesOf, STARTER_TIMES } from '../../src/models/routines/standard-routines';
import { wholeTask } from '../../src/models/routines/task.fixture';

const OWN = [
  ['Piano practice and note naming', 'keyboard', '15:30', '16:45'],
  ['Feeding the animals', 'pet-bowl', '16:00', '17:30'],
  ['Physiotherapy', 'gymnastics', '17:00', '17:45'],
  ['Dinner', 'dinner', '18:00', '18:45'],
] as const;

/** A family in which every child has twelve routines: the starters, the ready ones, and four around homework. */
export function familyWithTwelveRoutines(...plans: ChildPlan[]) {
  const sqlite = new PhoneSqlite(familyFile(...plans));
  let ids = 0;
  const newId = () => `own${ids++}`;
  const own = OWN.map(([name, picture, startTime, endTime]) => ({
    ...BLANK_ROUTINE,
    name,
    picture,
    schedule: { ...BLANK_ROUTINE.schedule, startTime, endTime, weekdays: EVERY_DAY },
    tasks: [wholeTask({ title: 'Get ready', picture })],
  }));
  for (const { id: childId } of sqlite.rows('SELECT id FROM children;')) {
    const routines = routinesOf(childId, [], [], STARTER_TIMES);
    for (const details of [...readyRoutines(false), ...own])
      routines.push(addedRoutine({ childId, routineId: newId() }, details, routines, newId));
    sqlite.executeSet({ set: routines.slice(3).flatMap(writeRoutine) });
  }
  return sqlite.file();
}
