import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { ApiFailure } from '../core/api/types';

/** Holds server data that a screen needs only while it is open. `queries.ts` has the endpoints. */
export const queryCache = createApi({
  reducerPath: 'queries',
  baseQuery: fakeBaseQuery<ApiFailure>(),
  keepUnusedDataFor: 0,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
