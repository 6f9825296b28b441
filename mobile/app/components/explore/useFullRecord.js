import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useMessages } from '../../context/MessagesContext';
import { useServices } from '../../context/ServicesContext';
import { describeFailure } from '../../utils/format';

/**
 * A search gives a whole road's figures, but not its line. `withRecord(action)` calls the action
 * with the road's full record, once that has come, or says why it has not.
 */
export function useFullRecord(road) {
  const { t } = useTranslation();
  const { catalogue } = useServices();
  const { toast } = useMessages();
  const client = useQueryClient();

  async function fetchRecord() {
    const [record] = (await catalogue.byIds([road.id])).segments;
    if (!record) throw new Error(t('segment.gone'));
    return record;
  }

  const { mutate, isPending } = useMutation({
    mutationFn: () => client.fetchQuery({ queryKey: ['road', road.id], queryFn: fetchRecord }),
    onSuccess: (record, action) => void action(record),
    onError: (error) => toast(describeFailure(error), { tone: 'error' }),
  });

  function withRecord(action) {
    if (road.geometry) action(road);
    else if (!isPending) mutate(action);
  }

  return { withRecord, isLoading: isPending };
}
