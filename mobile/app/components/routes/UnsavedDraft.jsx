import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isSaved } from '../../../../core/savedRoutes.js';
import { useDraft } from '../../context/DraftContext';
import { useRoutes } from '../../context/RoutesContext';
import { Group } from '../Group';
import { Row } from '../Row';

/** The way back to a route that is only in the Route Builder, such as one just imported. */
export function UnsavedDraft() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft, roads } = useDraft();
  const { summaries } = useRoutes();
  if (roads.length === 0 || isSaved(draft, summaries)) return null;
  return (
    <Group title={t('routes.inBuilder')}>
      <Row
        icon="create-outline"
        label={draft.name || roads[0].name}
        detail={t('routes.unsaved', { count: roads.length })}
        onPress={() => navigation.navigate('Builder')}
      />
    </Group>
  );
}
