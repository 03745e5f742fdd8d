import { storedReadings } from '../bench/storedData';
import { expect, free, test, TODAY } from './app';

/** Presses Tab until the control has the focus. */
async function reach(page, control) {
  const focused = () => control.evaluate((node) => node === document.activeElement);
  for (let n = 0; n < 60 && !(await focused()); n++) await page.keyboard.press('Tab');
  await expect(control).toBeFocused();
}

test('the daily reading can be done by keyboard alone', async ({ app, page }) => {
  await app.open();
  await reach(page, app.button('Continue'));
  await page.keyboard.press('Enter');
  await reach(page, app.field('Day'));
  await page.keyboard.type('15\n');
  await expect(app.field('Month')).toBeFocused();
  await page.keyboard.type('6\n');
  await expect(app.field('Year')).toBeFocused();
  await page.keyboard.type('1990');
  await reach(page, app.button('Save'));
  await page.keyboard.press('Enter');

  for (const control of [page.getByRole('radio', { name: 'Mood 4' }), page.getByRole('checkbox')]) {
    await reach(page, control);
    await page.keyboard.press('Space');
    await expect(control).toBeChecked();
  }
  await reach(page, app.button('Complete reading'));
  await page.keyboard.press('Space');
  await app.sees('Reading complete');
  await reach(page, page.getByRole('tab', { name: 'Chart' }));
  await page.keyboard.press('Enter');
  await reach(page, page.getByRole('button', { name: 'Show working' }).first());
});

test('a purchase, a deletion and a wipe can be done by keyboard alone', async ({ app, page }) => {
  const press = async (...names) => {
    for (const name of names) {
      await reach(page, name === 'More' ? page.getByRole('tab', { name }) : app.button(name));
      await page.keyboard.press('Enter');
    }
  };
  await app.open({ ...free(), ...storedReadings(TODAY, 1, 20) });
  await press('More', 'History', 'Unlock with Pro', 'Yearly', '5 January 2027', 'Delete reading');
  await app.sees('cannot be undone');
  await page.keyboard.press('Escape');
  await app.lacks('cannot be undone');
  await press('Delete reading', /^Delete$/);
  await app.sees('No readings yet');

  await press(/^Back$/, 'Settings', 'Wipe all data', 'Continue');
  await app.sees('Are you sure?');
  await expect(app.button('Wipe everything')).not.toBeFocused();
  await press('Wipe everything');
  await app.sees('Every day has a name');
});
