import type { Notifications } from '@/platform/notifications';

export const browserNotifications: Notifications = {};
