import type { TFunction } from 'i18next';

import type { ApiFailure } from '../core/api/types';
import { failure as failureTexts } from './en/common';

function hasOwnText(failure: string): failure is keyof typeof failureTexts.api {
  return failure in failureTexts.api;
}

export function describeFailure(
  t: TFunction,
  failure: ApiFailure,
): { title: string; body: string } {
  const key = hasOwnText(failure) ? failure : 'unavailable';
  return { title: t(`failure.api.${key}.title`), body: t(`failure.api.${key}.body`) };
}

/** Joins the title and the body, for a banner or a toast. */
export function summarizeFailure(t: TFunction, failure: ApiFailure): string {
  return t('failure.summary', describeFailure(t, failure));
}
