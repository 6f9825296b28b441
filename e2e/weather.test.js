import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { ANDORRA, skipWithoutExtracts } from '../server/testing/extracts.js';
import { FAULTS, startOpenMeteoStandIn } from '../server/weather/testing/openMeteoStandIn.js';
import { ANDORRA_LA_VELLA, eventually, skipWithoutChromium, useApp } from './support/app.js';
import { planRoundTrip, statusIs } from './support/planning.js';

const DAY_MS = 24 * 3600_000;

describe('weather', { skip: skipWithoutChromium() || skipWithoutExtracts() }, () => {
  let source;
  const openApp = useApp(async () => {
    source = await startOpenMeteoStandIn();
    return { extracts: [ANDORRA], env: { WEATHER_URL: source.url } };
  });
  after(() => source?.close());

  async function withBuiltRoute(t, behaviour) {
    Object.assign(source, { weatherAt: () => ({}), fault: null }, behaviour);
    const app = await openApp(t, { at: ANDORRA_LA_VELLA, timezoneId: 'Asia/Tokyo' });
    return { app, route: await planRoundTrip(app, 2) };
  }

  test('acceptance 10: two roads give four points, with a warning from 60% rain', async (t) => {
    const day = new Date(Date.now() + 3 * DAY_MS).toISOString().slice(0, 10);
    const rainStartsS = Date.parse(`${day}T00:00Z`) / 1000;
    const weatherAt = ({ index, timeS }) =>
      index === 2 && { precipitation_probability: timeS < rainStartsS ? 59 : 60 };
    const { app, route } = await withBuiltRoute(t, { weatherAt });
    const points = app.part('weather-point');

    await app.button('Weather').click();
    await app.text('Rain 59%').waitFor();
    assert.equal(await points.count(), 4);
    assert.match(
      await points.first().innerText(),
      /Start: .*Clear.*Rain 10%.*Wind 12 km\/h.*18°C/s,
    );
    assert.ok((await points.nth(2).innerText()).includes(route.segments[1].name));
    assert.equal(await app.text(/Rain warning/).count(), 0);

    await app.page.getByRole('dialog').getByRole('radio', { name: 'Later' }).click();
    await app.page.getByRole('dialog').getByLabel('Departure time').fill(`${day}T18:00`);
    await app.text('Rain warning: up to 60% chance.').waitFor();
    assert.equal(await points.count(), 4);
    assert.equal(source.requests.at(-1).searchParams.get('start_hour'), `${day}T09:00`);

    const asked = app.page.waitForRequest(/\/forecast$/);
    await app.toggle('At the time I get there').click();
    const offsets = (await asked).postDataJSON().points.map(({ offsetS }) => offsetS);
    assert.ok(offsets[0] === 0 && offsets[1] > 0 && offsets[2] > offsets[1]);
    assert.equal(offsets[3], Math.round(route.durationS));
  });

  test('a failing source or being offline is said, and blocks nothing', async (t) => {
    const { app } = await withBuiltRoute(t, { fault: FAULTS.failureMidStream });
    await app.button('Weather').click();
    await app.text('Weather unavailable').waitFor();
    await app.button('Close').click();
    await statusIs(app, 'Built');
    assert.ok(await app.button('Start').isEnabled());

    source.fault = null;
    await app.context.setOffline(true);
    await app.button('Weather').click();
    await app.text("You're offline").waitFor();
    await app.context.setOffline(false);
    await eventually(async () => assert.equal(await app.part('weather-point').count(), 4));
  });
});
