import type { BaseQueryApi } from '@reduxjs/toolkit/query/react';

import type { ApiClient } from '../core/api/client';
import { getApiFailure } from '../core/api/errors';
import type { ApiFailure, DeviceSummary, EligibleCard, Terms } from '../core/api/types';
import { queryCache } from './queryCache';
import { flushOutbox } from './sync/thunks';
import type { AppDispatch, Services } from './types';

type QueryResult<Data> = { data: Data } | { error: ApiFailure };

function createQueryFunction<Data>(getData: (api: ApiClient) => Promise<Data>) {
  return async (_argument: void, { dispatch, extra }: BaseQueryApi): Promise<QueryResult<Data>> => {
    try {
      // RTK Query does not know the types of the store that runs it.
      await (dispatch as AppDispatch)(flushOutbox());
      return { data: await getData((extra as Services).api) };
    } catch (error) {
      return { error: getApiFailure(error) };
    }
  };
}

export const { useGetEligibleCardsQuery, useGetTermsQuery, useGetDevicesQuery } =
  queryCache.injectEndpoints({
    endpoints: (builder) => ({
      getEligibleCards: builder.query<EligibleCard[], void>({
        queryFn: createQueryFunction((api) => api.getEligibleCards()),
      }),
      getTerms: builder.query<Terms, void>({
        queryFn: createQueryFunction((api) => api.getTerms()),
      }),
      getDevices: builder.query<DeviceSummary[], void>({
        queryFn: createQueryFunction((api) => api.getDevices()),
      }),
    }),
  });
