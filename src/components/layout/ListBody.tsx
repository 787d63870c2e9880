import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, ReactNode, Ref } from "react";
import { Keyboard, View } from "react-native";

interface ListBodyProps<Item> extends Pick<FlashListProps<Item>, "getItemType" | "onEndReached"> {
  items: readonly Item[];
  keyOf(item: Item): string;
  renderRow(item: Item): ReactNode;
  /** Scrolls away with the rows, so that it never crowds them out when text is large. */
  header?: ReactNode;
  empty?: ReactElement;
  ref?: Ref<FlashListRef<Item>>;
}

const PADDING = { paddingTop: 16, paddingBottom: 14 };
// Left on, a row that moves to the top after a save would be added out of sight.
const FOLLOW_DATA = { disabled: true };

/** A list that draws only the rows on screen. Rows are recycled, so they must hold no state. */
export function ListBody<Item>(props: ListBodyProps<Item>): ReactNode {
  const { items, keyOf, renderRow, header, empty, ...rest } = props;
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => <View className="px-5 pb-2.5">{renderRow(item)}</View>}
      ListHeaderComponent={header ? <View className="gap-2.5 px-5 pb-2.5">{header}</View> : null}
      ListEmptyComponent={<View className="px-5">{empty}</View>}
      contentContainerStyle={PADDING}
      maintainVisibleContentPosition={FOLLOW_DATA}
      drawDistance={250}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      {...rest}
    />
  );
}
