import { blankTask } from '../../src/features/tasks/create';
import type { Finish, Task } from '../../src/types/task';
import type { Day } from '../../src/types/time';
import { shiftDay } from '../../src/utils/days';

export function sampleTasks(today: Day): Task[] {
  const on = (days: number, startTime: string | null = null) => ({
    date: shiftDay(today, days),
    startTime,
  });

  function finished(status: Finish, days: number, startTime: string | null = null) {
    const plan = on(days, startTime);
    return {
      ...plan,
      status,
      finishedOn: plan.date,
      completedAt: Date.parse(`${plan.date}T07:00Z`),
    };
  }

  const studio = { parentId: 'Clear the studio', durationMin: 15 };
  const tasks: [title: string, fields: Partial<Task>][] = [
    ['Draft the grant email', finished('tried', 0, '09:30')],
    ['Lunch outside', { ...on(0, '12:00'), durationMin: 60, effort: 'light' }],
    ['Call mum', { ...on(0, '15:00'), durationMin: 20, reminderOn: true }],
    ['Tidy desk', { ...on(0), durationMin: 15, effort: 'light' }],
    ['Water the plants', { ...finished('done', 0), durationMin: 5, effort: 'light' }],

    // Yesterday's, for the first rollover to return.
    ['Book the dentist', { ...on(-1, '11:00'), durationMin: 10, effort: 'light' }],
    ['Write report', { ...on(-1), durationMin: 60, effort: 'heavy', returnCount: 2 }],
    ['Clear the studio', { ...on(-1), durationMin: 45, isContainer: true }],
    ['Bag up the recycling', { ...studio, ...finished('done', -1) }],
    ['Sort the paint shelf', { ...studio, ...on(-1) }],
    ['Sweep the floor', { ...studio, ...on(-1) }],

    ['Repot the monstera', { notes: 'The big terracotta pot is in the shed.' }],
    ['Sketch the zine cover', { durationMin: 45 }],
    ['Return library books', { durationMin: 15, effort: 'light' }],
    ['Try the new café', { durationMin: 60, effort: 'light' }],

    ['Buy oat milk', { ...on(1), durationMin: 10, effort: 'light' }],
    ['Pottery class', { ...on(1, '18:30'), durationMin: 90 }],
    ['Farmers’ market', { ...on(2, '10:00'), durationMin: 60, effort: 'light' }],
    ['Back up the photos', on(3)],

    ['Find the tax letter', finished('tried', -1)],
    ['Cook a proper dinner', finished('done', -1, '19:00')],
    ['Post the parcel', finished('done', -2, '13:00')],
    [
      'Just 5 minutes: Mend the coat',
      { ...finished('done', -2), durationMin: 5, gentleFrom: 'Mend the coat' },
    ],
    ['Change the bed', finished('done', -2)],
    ['Pay the water bill', finished('done', -4)],
    ['Order printer ink', finished('done', -4)],
    ['Sort the inbox', finished('tried', -5)],
    ['Do the big shop', finished('done', -6, '10:30')],
    ['Outline the zine', finished('done', -9)],
    ['Oil the bike chain', finished('done', -9)],
    ['Write thank-you cards', finished('tried', -10)],
    ['Take the bottles back', finished('done', -12)],
    ['Defrost the freezer', finished('done', -13)],
  ];

  const createdAt = Date.parse(shiftDay(today, -14));
  return tasks.map(([title, fields], sortIndex) => ({
    ...blankTask(title, createdAt),
    title,
    sortIndex,
    ...fields,
  }));
}
