import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { PressableRow, type PressableRowProps } from './Row';

export function RadioRow(props: Omit<PressableRowProps, 'role' | 'trailing'>): ReactNode {
  const indicator = props.isChecked ? (
    <Icon name="radiobox-marked" />
  ) : (
    <Icon name="radiobox-blank" color="foreground-muted" />
  );
  return <PressableRow role="radio" trailing={!props.isDisabled && indicator} {...props} />;
}
