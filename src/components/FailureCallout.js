import { Callout } from './Callout';
import { useAnnouncement } from './useAnnouncement';

/** Shows the `message` of a failed action, and has the screen reader speak it. */
export function FailureCallout({ message, children }) {
  useAnnouncement(message);
  return (
    <Callout role="alert" tone="warning" message={message}>
      {children}
    </Callout>
  );
}
