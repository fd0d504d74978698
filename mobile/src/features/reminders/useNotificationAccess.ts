import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAppQueryClient } from '@/data';
import { useServices, type NotificationAccess } from '@/services';

/** Undefined until the system has answered. Follows changes made in the system's settings. */
export function useNotificationAccess(): NotificationAccess | undefined {
  const { notifications } = useServices();
  const { data, refetch } = useQuery(
    { queryKey: ['notificationAccess'], queryFn: () => notifications.getAccess(), staleTime: 0 },
    useAppQueryClient(),
  );
  useEffect(() => notifications.subscribeToAccess(() => void refetch()), [notifications, refetch]);
  return data;
}
