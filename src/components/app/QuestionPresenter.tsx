import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useOpenQuestion, type OpenQuestion } from "@/stores/questions";

import { Button, Dialog, MenuRow, OptionCard, Sheet } from "../ui";

interface AnswersProps {
  question: OpenQuestion;
  onAnswer(value?: string): void;
}

function DialogAnswers({ question, onAnswer }: AnswersProps): ReactNode {
  const { t } = useTranslation();
  const dismissLabel = t(question.answers.length > 0 ? "common.cancel" : "common.ok");
  return (
    <>
      {question.answers.map(({ value, label, icon, destructive }) => (
        <Button
          key={value}
          label={label}
          icon={icon}
          variant={destructive ? "danger" : "primary"}
          onPress={() => onAnswer(value)}
        />
      ))}
      <Button
        variant="secondary"
        label={question.dismissLabel ?? dismissLabel}
        onPress={onAnswer}
      />
    </>
  );
}

function SheetAnswers({
  question: { title, answers, selected },
  onAnswer,
}: AnswersProps): ReactNode {
  return (
    <View role={selected ? "radiogroup" : "group"} aria-label={title} className="gap-2.5">
      {answers.map(({ value, label, icon, destructive }) => {
        const row = { label, onPress: () => onAnswer(value) };
        return icon ? (
          <MenuRow key={value} {...row} icon={icon} destructive={destructive} />
        ) : (
          <OptionCard key={value} {...row} selected={value === selected} />
        );
      })}
    </View>
  );
}

/** Draws the question that `useAsk` has open, and replies once the overlay has gone. */
export function QuestionPresenter(): ReactNode {
  const question = useOpenQuestion();
  const [answered, setAnswered] = useState<{ question: OpenQuestion; reply(): void }>();
  if (!question) return null;

  const leaveThen = answered?.question === question ? answered.reply : undefined;
  const answer = (value?: string): void => {
    if (!leaveThen) setAnswered({ question, reply: () => question.reply(value) });
  };
  const overlay = { title: question.title, onClose: () => answer(), leaveThen };

  return question.as === "sheet" ? (
    <Sheet {...overlay}>
      <SheetAnswers question={question} onAnswer={answer} />
    </Sheet>
  ) : (
    <Dialog {...overlay} message={question.message}>
      <DialogAnswers question={question} onAnswer={answer} />
    </Dialog>
  );
}
