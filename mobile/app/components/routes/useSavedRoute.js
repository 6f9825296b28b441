import { useEffect, useState } from 'react';
import { useRoutes } from '../../context/RoutesContext';

/** A saved route's `summary`, and its `route`: undefined while it is read, null if it cannot be. */
export function useSavedRoute(id) {
  const { summaries, load } = useRoutes();
  const summary = summaries.find((other) => other.id === id);
  const bodyId = summary?.bodyId;
  const [route, setRoute] = useState();

  useEffect(() => {
    let isWanted = true;
    if (bodyId) load(id).then((loaded) => isWanted && setRoute(loaded));
    return () => {
      isWanted = false;
    };
  }, [id, bodyId, load]);

  return { summary, route };
}
