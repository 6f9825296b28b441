import { useTranslation } from 'react-i18next';
import { useMessages } from '../../context/MessagesContext';
import { useRoutes } from '../../context/RoutesContext';

/** A function that deletes a saved route once the rider confirms, and resolves to whether it did. */
export function useDeleteRoute() {
  const { t } = useTranslation();
  const { confirm } = useMessages();
  const { remove } = useRoutes();
  return async ({ id, name }) =>
    (await confirm({
      tone: 'error',
      icon: 'trash',
      title: name ? t('routes.deleteNamed', { name }) : t('routes.deleteUnreadable'),
      message: t('routes.deleteWarning'),
      confirmLabel: t('routes.delete'),
    })) && remove(id);
}
