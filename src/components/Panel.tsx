import { clsx } from 'clsx';
import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface PanelProps {
  children: ReactNode;
  isSelected?: boolean;
}

/** A surface with a divider between its children. */
export function Panel({ children, isSelected = false }: PanelProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="rounded-panel bg-surface px-4">
      {isSelected && <View className="absolute inset-0 rounded-panel border-2 border-accent" />}
      {rows.map((row, index) => (
        <View key={row.key} className={clsx('border-surface-muted', index > 0 && 'border-t')}>
          {row}
        </View>
      ))}
    </View>
  );
}
