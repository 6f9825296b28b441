// Moves the browser's own geolocation, as a rider would.
import { coordinateAt, measureLine } from '../../core/geometry.js';

/** Gives the page a fix, and waits until a watch on its geolocation has had it. */
export async function fixAt({ page, context }, [longitude, latitude]) {
  const heard = await page.evaluateHandle((lat) => {
    const promise = new Promise((resolve) => {
      const watch = navigator.geolocation.watchPosition(({ coords }) => {
        if (coords.latitude !== lat) return;
        navigator.geolocation.clearWatch(watch);
        resolve();
      });
    });
    return { promise };
  }, latitude);
  await context.setGeolocation({ longitude, latitude, accuracy: 5 });
  await heard.evaluate(({ promise }) => promise);
}

export async function rideAlong(app, line, { fromM = 0, toM = Infinity, stepM = 60 } = {}) {
  const marks = measureLine(line);
  const endM = Math.min(toM, marks.at(-1));
  for (let alongM = fromM; alongM < endM; alongM += stepM) {
    await fixAt(app, coordinateAt(line, alongM, marks));
  }
  await fixAt(app, coordinateAt(line, endM, marks));
}

/** Returns a function that lists the states which the ride screen has shown since. */
export async function watchStates({ page }) {
  const states = await page.evaluateHandle(() => {
    const seen = [];
    const note = () => {
      const state = document.querySelector('[data-testid^="ride-"]')?.dataset.testid.slice(5);
      if (state && state !== seen.at(-1)) seen.push(state);
    };
    new MutationObserver(note).observe(document.body, {
      subtree: true,
      attributeFilter: ['data-testid'],
    });
    note();
    return seen;
  });
  return () => states.jsonValue();
}

export const storedRideLogs = ({ page }) =>
  page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.startsWith('twisty/ride-logs/'))
      .map(([, text]) => JSON.parse(text).value),
  );
