import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

interface RowGroupProps {
  children: ReactNode;
}

/** A card with a divider between its direct children. */
export function RowGroup({ children }: RowGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card className="p-0">
      <View className="overflow-hidden rounded-2xl">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </Card>
  );
}
