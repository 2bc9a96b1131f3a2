import type { FlashListProps } from '@shopify/flash-list';
import { useLayoutEffect, useState } from 'react';

type Rows<Item> = Pick<FlashListProps<Item>, 'data' | 'renderItem'>;

/**
 * FlashList adopts new rows while it renders, and is left out of step if React drops that render,
 * as it may any deferred one. So it gets them after the commit, in a render that always completes.
 */
export function useCommittedRows<Item>({ data, renderItem }: Rows<Item>): Rows<Item> {
  const [rows, setRows] = useState({ data, renderItem });
  // eslint-disable-next-line react-hooks/set-state-in-effect -- the second render is the point
  useLayoutEffect(() => setRows({ data, renderItem }), [data, renderItem]);
  return rows;
}
