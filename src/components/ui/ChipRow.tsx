import { useRef, useState, type ReactNode } from "react";
import { ScrollView, View, type LayoutChangeEvent, type ScrollViewProps } from "react-native";

import { useTopFirst } from "@/hooks/useTopFirst";

import { Chip } from "./Chip";

interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A notebook can hold thousands of tags, so chips are drawn as the row is scrolled. */
const PAGE = 20;
const LEAD_IN = 200;

/** One scrolling line of chips, of which one is chosen. It bleeds past the screen's side padding. */
export function ChipRow<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const [openedAt] = useState(() => options.findIndex((option) => option.value === value));
  const [drawn, setDrawn] = useState(openedAt + PAGE);
  const chips = useTopFirst(options.slice(0, drawn), openedAt + 6);

  const reveal = ({ nativeEvent }: LayoutChangeEvent): void =>
    scroller.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - LEAD_IN), animated: false });

  const drawMore: ScrollViewProps["onScroll"] = ({ nativeEvent: scroll }) => {
    const ahead = scroll.contentSize.width - scroll.contentOffset.x;
    if (drawn < options.length && ahead < 2 * scroll.layoutMeasurement.width)
      setDrawn(drawn + PAGE);
  };

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onScroll={drawMore}
      scrollEventThrottle={100}
      className="-mx-5 shrink-0 grow-0"
    >
      <View role="radiogroup" aria-label={label} className="flex-row items-center gap-2 px-5">
        {chips.map((option, index) => (
          <Chip
            key={index}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={index === openedAt && index > 0 ? reveal : undefined}
          />
        ))}
      </View>
    </ScrollView>
  );
}
