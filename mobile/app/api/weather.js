import { http } from './http';

/** Resolves to `{ points, sample }`: a WeatherPoint for each point, and whether they are made up. */
export const forecast = (points, time) => http.post('/forecast', { points, time });
