import type { LucideIcon } from "lucide-react-native";
import { createContext } from "react";
import { createStore, useStore, type StoreApi } from "zustand";

import { useProvided } from "./provided";

interface Answer<Value extends string> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  destructive?: boolean;
}

interface Question<Value extends string> {
  /** A dialog interrupts; a sheet lists choices within reach of a thumb. */
  as?: "dialog" | "sheet";
  title: string;
  message?: string;
  answers: readonly Answer<Value>[];
  /** The answer that holds now, when the question is a choice of one from several. */
  selected?: Value;
  dismissLabel?: string;
}

export interface OpenQuestion extends Question<string> {
  reply(value: string | undefined): void;
}

/** Resolves to the chosen answer, or to undefined when the user backs out. */
type Ask = <const Value extends string>(question: Question<Value>) => Promise<Value | undefined>;

interface QuestionState {
  open: OpenQuestion | null;
  ask: Ask;
}

export function createQuestionStore(): StoreApi<QuestionState> {
  return createStore<QuestionState>((set, get) => ({
    open: null,
    ask: (question) =>
      new Promise((resolve) => {
        // Only a double tap can ask while a question is up.
        if (get().open) return resolve(undefined);
        const reply = (value: string | undefined): void => {
          set({ open: null });
          resolve(question.answers.find((answer) => answer.value === value)?.value);
        };
        set({ open: { ...question, reply } });
      }),
  }));
}

export const QuestionContext = createContext<StoreApi<QuestionState> | null>(null);

export function useAsk(): Ask {
  return useStore(useProvided(QuestionContext), (state) => state.ask);
}

export function useOpenQuestion(): OpenQuestion | null {
  return useStore(useProvided(QuestionContext), (state) => state.open);
}

export function useWithdrawQuestion(): () => void {
  const store = useProvided(QuestionContext);
  return () => store.getState().open?.reply(undefined);
}
