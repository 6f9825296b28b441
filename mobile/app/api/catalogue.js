import { http } from './http';

export const catalogue = {
  search: ({ bounds, minScore, minLengthM }, { signal } = {}) =>
    http.get('/segments', {
      params: { bbox: bounds.join(','), minScore, minLength: minLengthM },
      signal,
    }),

  byIds: (ids) => http.get('/segments/by-id', { params: { ids: ids.join(',') } }),

  coverage: () => http.get('/coverage'),
};
