import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StatusIcon, StatusMessage } from '../../components/StatusMessage';
import { usePlatform } from '../../hooks/useAppContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { ScreenProps } from '../../routes/types';
import { selectWalletSetup } from '../../store/device/selectors';
import { requestDefaultWallet, requestNoticePermission } from '../../store/device/thunks';
import { SetupIllustration } from './SetupIllustration';

const STEPS = [
  {
    name: 'defaultWallet',
    flag: 'isDefaultWallet',
    request: requestDefaultWallet,
  },
  {
    name: 'notices',
    flag: 'areNoticesAllowed',
    request: requestNoticePermission,
  },
] as const;

/** Offers each system setting that background taps and their notices depend on. */
export function WalletSetupScreen({ navigation }: ScreenProps<'WalletSetup'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { os } = usePlatform();
  const setup = useAppSelector(selectWalletSetup);
  const [skippedSteps, setSkippedSteps] = useState<string[]>([]);
  const [step, nextStep] = STEPS.filter(
    ({ name, flag }) => !setup[flag] && !skippedSteps.includes(name),
  );

  if (!step) {
    return (
      <Screen footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}>
        <StatusMessage
          illustration={<StatusIcon icon="check" tone="success" />}
          title={t('walletSetup.complete')}
          body={t(
            setup.isDefaultWallet ? `pay.instructions.${os}` : 'pay.instructions.notDefaultWallet',
          )}
        />
      </Screen>
    );
  }

  return (
    <Screen
      footer={
        <>
          <Button
            label={t(`walletSetup.${step.name}.action`)}
            onPress={() => dispatch(step.request())}
          />
          <Button
            variant="secondary"
            label={t('walletSetup.skip')}
            onPress={() =>
              nextStep ? setSkippedSteps([...skippedSteps, step.name]) : navigation.goBack()
            }
          />
        </>
      }
    >
      <StatusMessage
        illustration={<SetupIllustration step={step.name} />}
        title={t(`walletSetup.${step.name}.title`)}
        body={t(`walletSetup.${step.name}.body`)}
      />
    </Screen>
  );
}
