import type { ApiClient } from '../core/api/client';
import { getApiFailure } from '../core/api/errors';
import type { ApiFailure, DeviceSummary, EligibleCard, Terms } from '../core/api/types';
import { queryCache } from './queryCache';
import { flushOutbox } from './sync/thunks';
import type { AppThunk } from './types';

type QueryResult<Data> = { data: Data } | { error: ApiFailure };

function runQuery<Data>(
  getData: (api: ApiClient) => Promise<Data>,
): AppThunk<Promise<QueryResult<Data>>> {
  return async (dispatch, _getState, { api }) => {
    try {
      await dispatch(flushOutbox());
      return { data: await getData(api) };
    } catch (error) {
      return { error: getApiFailure(error) };
    }
  };
}

export const { useGetEligibleCardsQuery, useGetTermsQuery, useGetDevicesQuery } =
  queryCache.injectEndpoints({
    endpoints: (builder) => ({
      getEligibleCards: builder.query<EligibleCard[], void>({
        queryFn: (_argument, { dispatch }) => dispatch(runQuery((api) => api.getEligibleCards())),
      }),
      getTerms: builder.query<Terms, void>({
        queryFn: (_argument, { dispatch }) => dispatch(runQuery((api) => api.getTerms())),
      }),
      getDevices: builder.query<DeviceSummary[], void>({
        queryFn: (_argument, { dispatch }) => dispatch(runQuery((api) => api.getDevices())),
      }),
    }),
  });
