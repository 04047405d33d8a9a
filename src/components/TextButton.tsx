import type { ReactNode } from 'react';

import { useAction } from '../hooks/useAction';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function TextButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => unknown;
}): ReactNode {
  const [handlePress, isPending] = useAction(onPress);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      onPress={handlePress}
      className="min-h-12 min-w-12 flex-row items-center justify-center gap-2"
    >
      {isPending && <Spinner />}
      <Text variant="smallBold">{label}</Text>
    </Touchable>
  );
}
