import { showToast } from '@/design';
import { helpText } from '@/i18n/help';
import { useServices } from '@/services';

/** Opens `url`. A device that cannot, such as a tablet given a number, shows `contact` instead. */
export function useOpenContact(): (target: { contact: string; url: string }) => Promise<void> {
  const { system } = useServices();
  return ({ contact, url }) =>
    system.openUrl(url).catch(() => showToast({ message: helpText.formatOpenFailure(contact) }));
}
