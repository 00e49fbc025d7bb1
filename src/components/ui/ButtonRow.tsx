import { Children, type ReactElement, type ReactNode } from 'react';
import { Column, Row } from './layout';

/** Buttons side by side, sharing the width. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <Row>{Children.map(children, (button) => button && <Column fill>{button}</Column>)}</Row>;
}
