import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';
import { useIsAfterFirstFrame } from '../hooks/useIsAfterFirstFrame';

const DRAW_DISTANCE = 250;

interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A FlashList whose first frame has only the visible rows. */
export default function VirtualList<Item>(props: VirtualListProps<Item>) {
  const drawDistance = useIsAfterFirstFrame() ? DRAW_DISTANCE : 0;
  return <FlashList drawDistance={drawDistance} {...props} />;
}
