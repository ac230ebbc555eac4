import { useEffect, useState, type ReactElement } from "react";

import type { FakeNotifications } from "@/dev/fakes/fake-notifications";
import type { NotificationRequest } from "@/types/adapters/notifications";

const POLL_INTERVAL_MS = 500;

/** Shows a scheduled notification when it fires, as the phone's system would. */
export function NotificationBanner({ notifications }: { notifications: FakeNotifications }): ReactElement | null {
  const [notification, setNotification] = useState<NotificationRequest>();

  useEffect(() => {
    const interval = setInterval(
      () => notifications.deliverDueNotifications().forEach((request) => setNotification(request)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [notifications]);

  if (!notification) return null;
  return (
    <div className="notification" onClick={() => setNotification(undefined)}>
      <button
        data-testid="system-notification"
        onClick={() => notifications.tapNotification(notification.date, notification.callId)}
      >
        <strong>{notification.title}</strong>
        {notification.body}
      </button>
      <button aria-label="Dismiss notification">×</button>
    </div>
  );
}
