import {useAnnouncement} from './hooks/useAnnouncement';
import {Text} from './Text';

/** An inline error that a screen reader announces when it appears. */
export function ErrorText({message}: {message: string}) {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="label" color="danger">
      {message}
    </Text>
  );
}
