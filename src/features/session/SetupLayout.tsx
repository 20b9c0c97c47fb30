import type { ReactNode } from 'react';

import { useTranslator } from '../../i18n/TranslatorContext';
import { AppText } from '../../ui/AppText';
import { ScreenHeading } from '../../ui/ScreenHeading';
import { ScreenLayout } from '../../ui/ScreenLayout';

const SETUP_STAGES = ['signIn', 'recoveryCode', 'lock', 'notifications'] as const;

export interface SetupHeading {
  /** Omitted when the screen is shown outside the initial set-up. */
  stage?: (typeof SETUP_STAGES)[number];
  title: string;
  message: string;
}

interface SetupLayoutProps extends SetupHeading {
  footer: ReactNode;
  children: ReactNode;
}

export function SetupLayout({ stage, title, message, footer, children }: SetupLayoutProps) {
  const { t } = useTranslator();
  return (
    <ScreenLayout footer={footer}>
      {stage && (
        <AppText variant="caption" color="muted">
          {t('setup.step', { number: SETUP_STAGES.indexOf(stage) + 1, total: SETUP_STAGES.length })}
        </AppText>
      )}
      <ScreenHeading title={title} subtitle={message} />
      {children}
    </ScreenLayout>
  );
}
