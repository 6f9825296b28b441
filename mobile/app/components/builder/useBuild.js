import { useState } from 'react';
import {
  applyBuild,
  buildBlocker,
  buildRequestFor,
  editRoute,
  matchesRequest,
} from '../../../../core/draft.js';
import { useDraft } from '../../context/DraftContext';
import { useServices } from '../../context/ServicesContext';
import { feelSuccess } from '../../utils/haptics';

/**
 * Builds `plan`: the draft, with the device's position as its origin if it has none. `problem` is
 * `{ code, segmentId }`, or `{ error }` where the server was not reached. An edit clears it.
 */
export function useBuild(plan) {
  const { route } = useServices();
  const { setDraft } = useDraft();
  const [attempt, setAttempt] = useState(null);

  async function build() {
    if (buildBlocker(plan)) {
      setAttempt({ blockedBy: buildBlocker(plan) });
      return;
    }
    const request = buildRequestFor(plan);
    const finish = (problem) =>
      setAttempt((current) => (current?.request === request ? { request, problem } : current));
    setDraft((current) => editRoute(current, { origin: plan.origin }));
    setAttempt({ request, isBuilding: true });

    const { waypoints, ...options } = request;
    let refusal = { code: 'no_route' };
    try {
      const reply = await route(waypoints, { ...options, onRefusal: (why) => (refusal = why) });
      if (reply) {
        setDraft((current) => applyBuild(current, request, reply));
        feelSuccess();
      }
      finish(reply ? null : { code: refusal.code, segmentId: refusal.segmentId });
    } catch (error) {
      finish({ error });
    }
  }

  if (attempt?.blockedBy && attempt.blockedBy === buildBlocker(plan)) {
    return { build, isBuilding: false, problem: { code: attempt.blockedBy } };
  }
  const current = attempt?.request && matchesRequest(plan, attempt.request) ? attempt : {};
  return { build, isBuilding: Boolean(current.isBuilding), problem: current.problem ?? null };
}
