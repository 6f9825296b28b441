import { skipToken, useQuery } from '@tanstack/react-query';
import { hasValues } from '../../../../core/weather.js';
import { ServiceError } from '../../api/http';
import { useServices } from '../../context/ServicesContext';

/** The query for a forecast. A null request waits. */
export function useForecast(request) {
  const { forecast } = useServices();

  async function ask() {
    const reply = await forecast(request.points, request.time);
    const isWhole = reply.points?.length === request.points.length;
    if (!isWhole || !reply.points.some(hasValues)) throw new ServiceError({ code: 'unavailable' });
    return reply;
  }

  return useQuery({ queryKey: ['forecast', request], queryFn: request ? ask : skipToken });
}
