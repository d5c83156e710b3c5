import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { AppText } from './AppText.js';

export function ErrorText({ message }) {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="captionStrong" color="error">
      {message}
    </AppText>
  );
}
