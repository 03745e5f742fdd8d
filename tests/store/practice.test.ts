import { formatTzolkin } from '../../src/engine';
import { FakeClock, idle, launch, onboarded, reflections, write } from '../support/fakes';

const at = (time, zone) => onboarded({ clock: new FakeClock(time, zone) });
const completeToday = (app) => app.practice.complete(app.today.iso);

test('two days in a row make 2, which lasts until the next day ends; a missed day starts again', async () => {
  const app = await at('2026-05-01T15:00Z', 'UTC');
  const streakOn = (day) => {
    app.services.clock.set(`2026-05-0${day}T15:00Z`);
    return app.practice.streak;
  };
  await completeToday(app);
  expect(streakOn(2)).toBe(1);
  await completeToday(app);
  expect([streakOn(2), streakOn(3), streakOn(4)]).toEqual([2, 2, 0]);
  await completeToday(app);
  expect(app.practice.streak).toBe(1);
});

test('the two 01:30s of 2 November 2014 in New York make one Reading', async () => {
  const app = await at('2014-11-02T01:30-04:00', 'America/New_York');
  await completeToday(app);
  app.services.clock.set('2014-11-02T01:30-05:00');
  await completeToday(app);
  expect(app.practice.shelf.names).toEqual(['2014-11-02']);
});

test.each([false, true])(
  'a flight back to 7 May keeps the streak (8 May completed: %s)',
  async (later) => {
    const app = await at('2026-05-07T12:00+09:00', 'Asia/Tokyo');
    await completeToday(app);
    app.services.clock.set('2026-05-08T01:00+09:00');
    if (later) await completeToday(app);
    app.services.clock.set('2026-05-08T09:00+09:00', 'Pacific/Honolulu', 'returned');
    await completeToday(app);
    expect(app.today.iso).toBe('2026-05-07');
    expect(app.practice.streak).toBe(1);
    expect(app.practice.shelf.names).toEqual(later ? ['2026-05-07', '2026-05-08'] : ['2026-05-07']);
  },
);

test('at midnight the day turns, and a half-typed reflection stays with its date through a restart', async () => {
  const app = await at('2026-03-26T23:59-06:00', 'America/Guatemala');
  expect(formatTzolkin(app.today.dayNumber)).toBe("11 Ak'bal");
  app.practice.edit(app.today.iso, { reflection: 'Half a thou' });
  app.services.clock.set('2026-03-27T00:00-06:00');
  expect(formatTzolkin(app.today.dayNumber)).toBe("12 K'an");
  await idle();

  const { practice } = await launch(app.services);
  expect(practice.formOn('2026-03-27').reflection).toBe('');
  expect(practice.formOn('2026-03-26').reflection).toBe('Half a thou');
  expect(practice.unfinishedDates).toEqual(['2026-03-26']);
});

test('a double tap writes one Reading once', async () => {
  const app = await onboarded();
  await Promise.all([write(app, '2027-01-06', 'Once'), completeToday(app)]);
  await completeToday(app);
  expect(app.services.storage.writes.filter((key) => key.includes('reading/'))).toHaveLength(1);
});

test('text typed while a save is under way is kept, and replaces it when saved', async () => {
  const app = await onboarded();
  const saving = write(app, '2027-01-06', 'First');
  app.practice.edit('2027-01-06', { reflection: 'First, and more' });
  await saving;
  expect(app.practice.hasChanges('2027-01-06')).toBe(true);
  await completeToday(app);
  expect(await reflections(app)).toEqual({ '2027-01-06': 'First, and more' });
});

test('editing leaves the streak alone; deleting changes it as announced, also after a restart', async () => {
  const app = await onboarded();
  for (const day of [4, 5, 6]) await write(app, `2027-01-0${day}`, 'Text');
  await app.practice.rewrite(app.practice.readingOn('2027-01-05'), 'Edited');
  expect([app.practice.streak, app.practice.streakWithout('2027-01-05')]).toEqual([3, 1]);

  await app.practice.remove(app.practice.readingOn('2027-01-05'));
  expect((await launch(app.services)).practice.streak).toBe(1);
  expect([...app.services.storage.data.values()].join()).not.toContain('Edited');
});
