import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { TabHeader } from '../../components/Header';
import { LinkRow } from '../../components/LinkRow';
import { Logo } from '../../components/Logo';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectBankConfig } from '../../store/account/selectors';
import { signOut } from '../../store/auth/sessionThunks';
import { selectPaymentMode } from '../../store/preferences/selectors';
import { SupportRow } from './SupportRow';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const config = useAppSelector(selectBankConfig);
  const paymentMode = useAppSelector(selectPaymentMode);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Screen header={<TabHeader title={t('settings.title')} />}>
        <Section title={t('settings.walletSection')}>
          <Panel>
            <LinkRow
              icon="shield-check-outline"
              title={t('security.title')}
              subtitle={t(`security.mode.${paymentMode}.title`)}
              onPress={() => navigation.navigate('Security')}
            />
            <LinkRow
              icon="cellphone"
              title={t('devices.title')}
              subtitle={t('settings.devicesHint')}
              onPress={() => navigation.navigate('Devices')}
            />
          </Panel>
        </Section>
        {config && (
          <Section title={t('settings.helpSection')}>
            <Panel>
              <LinkRow
                icon="help-circle-outline"
                title={t('faq.title')}
                subtitle={t('settings.faqHint')}
                onPress={() => navigation.navigate('Faq', { url: config.faqUrl })}
              />
              <SupportRow phoneNumber={config.supportPhoneNumber} />
            </Panel>
          </Section>
        )}
        <Panel>
          <LinkRow
            icon="logout"
            tone="danger"
            title={t('settings.signOut.action')}
            onPress={() => setIsSheetVisible(true)}
          />
        </Panel>
        {config && (
          <View className="grow items-center justify-end gap-2 pb-2 pt-4">
            <Logo size={28} />
            <Text variant="caption" color="foreground-muted" className="text-center">
              {t('settings.about', { bankName: config.bankName })}
            </Text>
          </View>
        )}
      </Screen>
      <ConfirmSheet
        isVisible={isSheetVisible}
        icon="logout"
        title={t('settings.signOut.title')}
        body={t('settings.signOut.body')}
        confirmLabel={t('settings.signOut.action')}
        cancelLabel={t('settings.signOut.cancel')}
        onConfirm={() => dispatch(signOut())}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
