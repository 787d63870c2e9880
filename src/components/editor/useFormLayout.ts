import { useEffect, useRef, useState, type RefObject } from "react";
import type { TextInput, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import type { CaseField } from "@/core/case/case";
import { FIELD_ORDER, sectionOf, type Section } from "@/core/case/sections";

/** A place in the form: a field, or one input of a diagnostic row. */
interface Place {
  field: CaseField;
  index?: number;
  part?: "name" | "result";
}

/** Stable for the life of the editor, so that typing redraws only the field typed in. */
export interface FormControls {
  inputRef(place: Place): (input: TextInput | null) => void;
  sectionRef(section: Section): (view: View | null) => void;
  toggle(section: Section): void;
  /** Opens the place's section and puts the cursor there. */
  goTo(place: Place, scroll?: "scroll"): void;
  /** What Return does. */
  goPast(field: CaseField): void;
}

interface FormLayout {
  openSections: readonly Section[];
  controls: FormControls;
  scroller: RefObject<KeyboardAwareScrollViewRef | null>;
  content: RefObject<View | null>;
}

interface Target {
  section: Section;
  input?: string;
  scroll?: "scroll";
}

const NOT_TYPED: readonly CaseField[] = ["dateSeen", "status", "sex", "diagnostics"];
const ROOM_ABOVE = { section: 16, input: 120 };

const nameOf = ({ field, index, part }: Place): string => (part ? `${index}.${part}` : field);

/** Which sections are open, and where the cursor and the scroll position go next. */
export function useFormLayout(start: Section, focusTitle: boolean): FormLayout {
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const [inputs] = useState(() => new Map<string, TextInput | null>());
  const [sections] = useState(() => new Map<Section, View | null>());
  const [openSections, setOpenSections] = useState([start]);
  const [target, setTarget] = useState<Target>(
    focusTitle ? { section: start, input: "title" } : { section: start, scroll: "scroll" },
  );

  // An effect, because a closed section's inputs exist only after the render that opens it.
  useEffect(() => {
    const input = inputs.get(target.input ?? "");
    input?.focus();
    if (!target.scroll || !content.current) return;
    const room = input ? ROOM_ABOVE.input : ROOM_ABOVE.section;
    (input ?? sections.get(target.section))?.measureLayout(content.current, (_left, top) =>
      scroller.current?.scrollTo({ y: Math.max(0, top - room), animated: false }),
    );
  }, [target, inputs, sections]);

  const [controls] = useState((): FormControls => {
    const goTo: FormControls["goTo"] = (place, scroll) => {
      const section = sectionOf(place.field);
      setOpenSections((open) => (open.includes(section) ? open : [...open, section]));
      setTarget({ section, input: nameOf(place), scroll });
    };
    return {
      goTo,
      inputRef: (place) => (input) => void inputs.set(nameOf(place), input),
      sectionRef: (section) => (view) => void sections.set(section, view),
      toggle: (section) =>
        setOpenSections((open) =>
          open.includes(section) ? open.filter((other) => other !== section) : [...open, section],
        ),
      goPast(field) {
        const later = FIELD_ORDER.slice(FIELD_ORDER.indexOf(field) + 1);
        const next = later.find((other) => !NOT_TYPED.includes(other));
        if (next) goTo({ field: next });
        else inputs.get(field)?.blur();
      },
    };
  });

  return { openSections, controls, scroller, content };
}
