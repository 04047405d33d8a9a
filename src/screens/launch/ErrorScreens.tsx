import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { BrandHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { StatusIcon, StatusMessage } from '../../components/StatusMessage';
import { useAppContext } from '../../hooks/useAppContext';

interface ErrorScreenProps {
  kind: 'startFailed' | 'unexpectedError';
  onRetry: () => unknown;
}

function ErrorScreen({ kind, onRetry }: ErrorScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      header={<BrandHeader />}
      footer={<Button label={t('common.retry')} onPress={onRetry} />}
    >
      <StatusMessage
        illustration={<StatusIcon icon="alert-circle-outline" tone="danger" />}
        title={t(`launch.${kind}.title`)}
        body={t(`launch.${kind}.body`)}
      />
    </Screen>
  );
}

export function StartFailedScreen(): ReactNode {
  const { wallet } = useAppContext();
  return <ErrorScreen kind="startFailed" onRetry={() => wallet.start()} />;
}

export function UnexpectedErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return <ErrorScreen kind="unexpectedError" onRetry={resetErrorBoundary} />;
}
