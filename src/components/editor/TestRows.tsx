import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { memo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { DiagnosticTest } from "@/core/case/case";
import type { FormProblem } from "@/core/case/form";
import { newRowId } from "@/core/case/ids";
import { LIMITS } from "@/core/case/limits";
import { describeCaseProblem } from "@/i18n/caseProblem";

import { TextField } from "../forms";
import { Button, IconButton, Rule, Text } from "../ui";
import { Completions } from "./Completions";
import { RETURN_MOVES_ON, type FormAccess } from "./fieldProps";

const field = "diagnostics";

interface TestRowProps extends FormAccess {
  test: DiagnosticTest;
  index: number;
  nameError?: string;
  resultError?: string;
}

const TestRow = memo(function TestRow(props: TestRowProps): ReactNode {
  const { test, index, nameError, resultError, setForm, controls } = props;
  const { t } = useTranslation();
  const [initialName] = useState(test.name);
  const number = index + 1;

  const replace = (change: (row: DiagnosticTest) => DiagnosticTest[]): void =>
    setForm((form) => ({
      ...form,
      diagnostics: form.diagnostics.flatMap((row, at) => (at === index ? change(row) : row)),
    }));
  const setName = (name: string): void => replace((row) => [{ ...row, name }]);

  return (
    <View className="gap-2.5">
      <View>
        <View className="-mr-2 flex-row items-end">
          <View className="flex-1">
            <TextField
              ref={controls.inputRef({ field, index, part: "name" })}
              label={t("editor.test.name", { number })}
              value={test.name}
              error={nameError}
              onChangeText={setName}
              onSubmitEditing={() => controls.goTo({ field, index, part: "result" })}
              {...RETURN_MOVES_ON}
            />
          </View>
          <IconButton
            quiet
            icon={Trash}
            label={t("editor.test.remove", { number })}
            onPress={() => replace(() => [])}
          />
        </View>
        {test.name.trim() !== "" && test.name !== initialName && (
          <Completions field={field} typed={test.name} onPick={setName} />
        )}
      </View>
      <TextField
        ref={controls.inputRef({ field, index, part: "result" })}
        multiline
        label={t("editor.test.result", { number })}
        value={test.result}
        error={resultError}
        onChangeText={(result) => replace((row) => [{ ...row, result }])}
      />
      <View className="mt-1">
        <Rule />
      </View>
    </View>
  );
});

interface TestRowsProps extends FormAccess {
  tests: readonly DiagnosticTest[];
  problems: readonly FormProblem[];
}

export function TestRows({ tests, problems, ...access }: TestRowsProps): ReactNode {
  const { t } = useTranslation();

  function errorAt(index: number, part: "name" | "result"): string | undefined {
    const problem = problems.find((p) => "part" in p && p.index === index && p.part === part);
    return problem && describeCaseProblem(t, problem);
  }

  function add(): void {
    const blank = { id: newRowId(), name: "", result: "" };
    access.setForm((form) => ({ ...form, diagnostics: [...form.diagnostics, blank] }));
    access.controls.goTo({ field, index: tests.length, part: "name" });
  }

  return (
    <>
      {tests.map((test, index) => (
        <TestRow
          // An imported case may repeat a row's id.
          key={`${index}:${test.id}`}
          test={test}
          index={index}
          nameError={errorAt(index, "name")}
          resultError={errorAt(index, "result")}
          {...access}
        />
      ))}
      {tests.length < LIMITS.tests ? (
        <Button variant="secondary" icon={Plus} label={t("editor.test.add")} onPress={add} />
      ) : (
        <Text variant="caption">{describeCaseProblem(t, { field, code: "tooManyTests" })}</Text>
      )}
    </>
  );
}
