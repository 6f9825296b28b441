import { useNavigation } from '@react-navigation/native';
import { useMutation, useMutationState } from '@tanstack/react-query';
import { buildBlocker, buildRequestFor, isSamePlan, withBuild } from '../../../../core/building.js';
import { followDevice } from '../../../../core/draft.js';
import { riddenPlanOf, statusOf } from '../../../../core/route.js';
import { useDraft } from '../../context/DraftContext';
import { useMessages } from '../../context/MessagesContext';
import { usePosition } from '../../context/PositionContext';
import { useServices } from '../../context/ServicesContext';
import { useConnection } from '../../hooks/useConnection';
import { feelSuccess } from '../../utils/haptics';
import { useProblemText } from './useProblemText';

const MUTATION_KEY = ['build'];
const FIX_PATIENCE_MS = 1000;

/** A function that resolves to a fresh position, or to the last one if that takes long. */
function useLocateSoon() {
  const { position, locate } = usePosition();
  return () =>
    new Promise((resolve) => {
      const timer = position && setTimeout(resolve, FIX_PATIENCE_MS, position);
      locate({ ask: false }).then((fresh) => {
        clearTimeout(timer);
        resolve(fresh ?? position);
      });
    });
}

/**
 * Builds the draft. `problem` is a blocker's or a refusal's `{ code }`, or `{ error }` where the
 * server was not reached. An edit clears it. A build outlives the screen that began it.
 */
export function useBuild() {
  const navigation = useNavigation();
  const { route } = useServices();
  const { isOnline } = useConnection();
  const { toast } = useMessages();
  const { draft, readDraft, setDraft } = useDraft();
  const locateSoon = useLocateSoon();
  const problemText = useProblemText();

  async function attempt(asked) {
    // Where only the departure has changed, the ride keeps its order and directions.
    const ridden = riddenPlanOf({ plan: asked, build: readDraft().build });
    const position = asked.followsDevice && (await locateSoon());
    const { plan } = followDevice({ plan: ridden }, position);
    const blocker = buildBlocker(plan);
    if (blocker) return { code: blocker };

    const { waypoints, ...options } = buildRequestFor(plan);
    const { route: reply, refusal } = await route(waypoints, options);
    if (refusal) return refusal;
    setDraft((now) =>
      isSamePlan(now.plan, asked) ? withBuild(followDevice(now, position), reply) : now,
    );
    feelSuccess();
    return null;
  }

  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (plan) => attempt(plan).catch((error) => ({ error })),
    onSuccess(problem, plan) {
      const isUnseen = problem && !navigation.isFocused() && isSamePlan(plan, readDraft().plan);
      if (isUnseen) toast(problemText(plan, problem), { tone: 'error' });
    },
  });

  const last = useMutationState({ filters: { mutationKey: MUTATION_KEY } }).at(-1);
  const isCurrent = last?.variables && isSamePlan(last.variables, draft.plan);
  const { status, data: problem } = isCurrent && statusOf(draft) !== 'built' ? last : {};
  const isOver = problem?.error?.code === 'offline' && isOnline;
  return {
    build: () => mutate(readDraft().plan),
    isBuilding: status === 'pending',
    problem: isOver ? undefined : problem,
  };
}
