import { http } from './http';

export const sendFeedback = ({ id, message, appVersion, log }) =>
  http.post('/feedback', { id, message, appVersion, log });
