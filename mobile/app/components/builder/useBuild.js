import { useState } from 'react';
import { buildBlocker, buildRequestFor, isSamePlan, withBuild } from '../../../../core/building.js';
import { useDraft } from '../../context/DraftContext';
import { useServices } from '../../context/ServicesContext';
import { feelSuccess } from '../../utils/haptics';

export function useBuild(shown) {
  const { route } = useServices();
  const { setDraft } = useDraft();
  const [attempt, setAttempt] = useState(null);
  const { plan } = shown;

  async function build() {
    if (buildBlocker(plan)) {
      setAttempt({ blockedBy: buildBlocker(plan) });
      return;
    }
    const finish = (problem) =>
      setAttempt((current) => (current?.plan === plan ? { plan, problem } : current));
    setDraft(shown);
    setAttempt({ plan, isBuilding: true });

    const { waypoints, ...options } = buildRequestFor(plan);
    try {
      const { route: reply, refusal } = await route(waypoints, options);
      if (reply) {
        setDraft((now) => (isSamePlan(now.plan, plan) ? withBuild(now, reply) : now));
        feelSuccess();
      }
      finish(refusal);
    } catch (error) {
      finish({ error });
    }
  }

  if (attempt?.blockedBy && attempt.blockedBy === buildBlocker(plan)) {
    return { build, isBuilding: false, problem: { code: attempt.blockedBy } };
  }
  const current = attempt?.plan && isSamePlan(plan, attempt.plan) ? attempt : {};
  return { build, isBuilding: Boolean(current.isBuilding), problem: current.problem ?? null };
}
