import i18n from '../locales/i18n';

/** A page cannot open the browser's settings, so it says where they are. */
export const openLocationSettings = ({ confirm }) =>
  confirm({
    icon: 'location',
    title: i18n.t('ride.browserSettings.title'),
    message: i18n.t(`ride.browserSettings.${isSecureContext ? 'message' : 'insecure'}`),
    cancelLabel: null,
  });
