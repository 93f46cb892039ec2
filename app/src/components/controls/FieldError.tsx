import type { ReactElement } from 'react';

import { Text } from '../display/Text';
import { useAnnouncement } from '../feedback/use-announcement';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="caption" color="loss">
      {message}
    </Text>
  );
}
