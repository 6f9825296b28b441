import { boundsAround, boundsOverlap } from '../../core/bounds.js';
import { ApiError } from '../errors.js';
import { askOpenMeteo } from './openMeteo.js';
import { sampleReading } from './sampleWeather.js';

const unavailable = (message) => new ApiError(503, 'weather_unavailable', message);

/** A region's box holds its twisty roads, and a town can lie outside that. */
const SAMPLE_MARGIN_M = 50_000;
const isNear = ({ bbox }, point) => boundsOverlap(bbox, boundsAround(point, SAMPLE_MARGIN_M));

// An error's message may quote the request, and so the rider's positions.
const logFault = (error) =>
  console.error(`WEATHER_URL gave no forecast: ${error.cause?.code ?? error.status ?? error.name}`);

export function createForecaster({ settings, regions }) {
  async function readingsFor(points) {
    if (settings.weatherUrl) {
      const readings = await askOpenMeteo(settings.weatherUrl, points).catch((error) => {
        logFault(error);
        throw unavailable('The weather source gave no forecast for these places and times.');
      });
      if (readings.flatMap(Object.values).every((value) => value === null)) {
        throw unavailable('The weather source has no values for these places and times.');
      }
      return { readings, sample: false };
    }
    const island = (await regions.list()).find(({ sample }) => sample);
    if (island && points.every((point) => isNear(island, point))) {
      return { readings: points.map(sampleReading), sample: true };
    }
    throw unavailable('This server has no weather source.');
  }

  return {
    /** The weather at each point, `offsetS` after `time`. */
    async forecast(points, time) {
      const startS = Date.parse(time) / 1000;
      const timed = points.map(({ lat, lng, offsetS }) => ({ lat, lng, timeS: startS + offsetS }));
      const { readings, sample } = await readingsFor(timed);
      return {
        points: timed.map(({ lat, lng, timeS }, i) => ({
          lat,
          lng,
          time: new Date(timeS * 1000).toISOString(),
          ...readings[i],
        })),
        sample,
      };
    },
  };
}
