import type { NotificationType } from '@insights/domain/notification-types';
import { notificationPrefsSchema, type NotificationPrefs } from '@insights/domain/schemas/notifications';
import { queryOptions, useMutation, useQueryClient } from '@tanstack/react-query';
import { ask } from '@/lib/api';
import { toast } from '@/lib/toast';
import { refreshNotifications } from './useNotifications';

const path = '/notification-prefs';

export const prefsQuery = queryOptions({
  queryKey: ['notification-prefs'],
  queryFn: () => ask(notificationPrefsSchema, { path }),
});

interface TypeSwitches {
  isOn: (type: NotificationType) => boolean;
  turn: (type: NotificationType, on: boolean) => void;
}

/** A switch moves at once, and moves back if the server does not take the change. */
export function useTypeSwitches(saved: NotificationPrefs): TypeSwitches {
  const client = useQueryClient();
  const { mutate, isPending, variables } = useMutation({
    // Each request holds the whole set, so they go one after another.
    scope: { id: path },
    mutationFn: (body: NotificationPrefs) => ask(notificationPrefsSchema, { method: 'PUT', path, body }),
    onSuccess: async (prefs) => {
      await client.cancelQueries({ queryKey: prefsQuery.queryKey });
      client.setQueryData(prefsQuery.queryKey, prefs);
      void refreshNotifications(client);
    },
    onError: toast.failure,
  });
  const { enabledTypes } = isPending ? variables : saved;
  return {
    isOn: (type) => enabledTypes.includes(type),
    turn: (type, on) => mutate({ enabledTypes: enabledTypes.filter((other) => other !== type).concat(on ? type : []) }),
  };
}
