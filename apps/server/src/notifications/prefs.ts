import { NOTIFICATION_TYPES, type NotificationType } from '@insights/domain/notification-types';
import type { UserRow } from '../database/tables';

const allTypesBut = (types: NotificationType[]): NotificationType[] =>
  NOTIFICATION_TYPES.filter((type) => !types.includes(type));

export function enabledTypesOf({ mutedTypes }: Pick<UserRow, 'mutedTypes'>): NotificationType[] {
  return allTypesBut(JSON.parse(mutedTypes) as NotificationType[]);
}

export function toMutedTypes(enabledTypes: NotificationType[]): UserRow['mutedTypes'] {
  return JSON.stringify(allTypesBut(enabledTypes));
}
