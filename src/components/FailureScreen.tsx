import type { SerializedError } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiFailure } from '../core/api/types';
import { describeFailure } from '../i18n/failureText';
import { Button } from './Button';
import { BackHeader } from './Header';
import type { IconName } from './Icon';
import { Screen } from './Screen';
import { StatusIcon, StatusMessage } from './StatusMessage';

const ICONS: Partial<Record<ApiFailure, IconName>> = {
  offline: 'cloud-off-outline',
  timeout: 'timer-sand',
  card_already_in_wallet: 'credit-card-check-outline',
  card_limit_reached: 'credit-card-multiple-outline',
  card_not_eligible: 'credit-card-off-outline',
  provisioning_refused: 'credit-card-off-outline',
  terms_outdated: 'file-document-outline',
};

export function FailureMessage({
  failure,
  body,
}: {
  failure: ApiFailure;
  body?: string;
}): ReactNode {
  const { t } = useTranslation();
  const text = describeFailure(t, failure);
  return (
    <StatusMessage
      illustration={<StatusIcon icon={ICONS[failure] ?? 'alert-circle-outline'} tone="warning" />}
      title={text.title}
      body={body ?? text.body}
    />
  );
}

interface FailureScreenProps {
  title: string;
  /** A query that throws has a SerializedError. */
  error: ApiFailure | SerializedError;
  /** Says what the connection is needed for. */
  offlineBody: string;
  onRetry: () => unknown;
}

/** Replaces a screen whose data did not load. */
export function FailureScreen({
  title,
  error,
  offlineBody,
  onRetry,
}: FailureScreenProps): ReactNode {
  const { t } = useTranslation();
  const failure = typeof error === 'string' ? error : 'unavailable';
  return (
    <Screen
      header={<BackHeader title={title} />}
      footer={<Button label={t('common.retry')} onPress={onRetry} />}
    >
      <FailureMessage failure={failure} body={failure === 'offline' ? offlineBody : undefined} />
    </Screen>
  );
}
