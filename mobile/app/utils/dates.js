const DATE = { day: 'numeric', month: 'short' };
const DAY_AND_TIME = { weekday: 'short', hour: 'numeric', minute: '2-digit' };

const writer = (parts) => (time) => new Date(time).toLocaleString(undefined, parts);

export const formatDate = writer({ ...DATE, year: 'numeric' });
export const formatDayAndTime = writer(DAY_AND_TIME);
export const formatDateAndTime = writer({ ...DATE, ...DAY_AND_TIME });
