import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import Card from './Card';
import Divider from './Divider';

/** A few rows in one card, with dividers. A long list uses VirtualList with ListCell. */
export default function ListGroup({ children }: { children: ReactNode }) {
  return (
    <Card isPadded={false}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
