import { useEffect, useState } from 'react';
import { useConnection } from '../../hooks/useConnection';
import { useServices } from '../../context/ServicesContext';

/** The `reply` to a request, or its `error`; neither while it is on its way. A null request waits. */
export function useForecast(request) {
  const { forecast } = useServices();
  const { isOnline } = useConnection();
  const [answer, setAnswer] = useState(null);
  const isAnswered = answer !== null && answer.request === request;
  const isWanted = Boolean(request) && isOnline && !isAnswered;

  useEffect(() => {
    if (!isWanted) return;
    let isCurrent = true;
    const settle = (result) => isCurrent && setAnswer({ request, ...result });
    forecast(request.points, request.time).then(
      (reply) => settle({ reply }),
      (error) => settle({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [forecast, request, isWanted]);

  const { reply, error } = isAnswered ? answer : {};
  return {
    reply,
    error: isOnline || reply ? error : { code: 'offline' },
    retry: () => setAnswer(null),
  };
}
