import type { ReactElement } from 'react';
import { NoticeBanner } from '@/design';
import { reportActionFailure } from '@/features/common';
import { healthText } from '@/i18n/health';
import { useServices } from '@/services';
import { useHealthStoreName } from './useHealthActions';

export function UnavailableNotice(): ReactElement {
  const { healthStore, system, crashReporter } = useServices();
  const { installUrl } = healthStore;
  const storeName = useHealthStoreName();
  const action = installUrl
    ? {
        label: healthText.formatInstall(storeName),
        onPress: () =>
          system
            .openUrl(installUrl)
            .catch((error: unknown) => reportActionFailure(crashReporter, error)),
      }
    : undefined;
  return <NoticeBanner message={healthText.formatUnavailable(storeName)} action={action} />;
}
