import type { PermissionResponse } from 'expo';
import type { PermissionService } from '@/services';

type PermissionCall = () => Promise<PermissionResponse>;

/** Adapts the pair of permission functions that an Expo module has. */
export function createPermissionService(
  getResponse: PermissionCall,
  requestResponse: PermissionCall,
): PermissionService {
  return {
    async getPermission() {
      const { granted, canAskAgain } = await getResponse();
      if (granted) return 'granted';
      // Android reports an expired "Only this time" grant as denied, but prompts again.
      return canAskAgain ? 'undetermined' : 'denied';
    },
    requestPermission: async () => ((await requestResponse()).granted ? 'granted' : 'denied'),
  };
}
