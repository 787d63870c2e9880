import { useState } from "react";
import { useTranslation } from "react-i18next";

import { readBytes } from "@/core/import/fileText";
import type { Mapping } from "@/core/spreadsheet/mapping";
import { planSheet, type SheetPlan } from "@/core/spreadsheet/planSheet";
import { readSheet, remap, type Sheet } from "@/core/spreadsheet/readSheet";
import { runInSlices } from "@/core/work/job";
import { useJob } from "@/hooks/useJob";
import { useOneAtATime } from "@/hooks/useOneAtATime";
import { columnLabel, describeSheetRefusal } from "@/i18n/sheetProblem";
import { useNotebook } from "@/stores/notebook";
import { useServices } from "@/stores/services";

export interface OpenedFile {
  name: string;
  sheet: Sheet;
  /** The user's latest choices. `sheet.mapping` catches up once the columns have been read by them. */
  mapping: Mapping;
}

interface SheetImport {
  refusal?: { title: string; cause: string };
  opened?: OpenedFile;
  plan?: SheetPlan;
  progress: number | null;
  chooseFile(): Promise<void>;
  changeMapping(mapping: Mapping): Promise<void>;
  preview(): Promise<void>;
  stepBack(): void;
}

export function useSheetImport(): SheetImport {
  const { t } = useTranslation();
  const { files } = useServices();
  const notebook = useNotebook();
  const { progress, run } = useJob();
  const [refusal, setRefusal] = useState<SheetImport["refusal"]>();
  const [opened, setOpened] = useState<OpenedFile>();
  const [plan, setPlan] = useState<SheetPlan>();

  async function chooseFile(): Promise<void> {
    try {
      const file = await files.pick();
      if (!file) return;
      const sheet = await run(readSheet(await readBytes(files, file)));
      setRefusal(undefined);
      setOpened({ name: file.name, sheet, mapping: sheet.mapping });
    } catch (error) {
      setRefusal(describeSheetRefusal(t, error));
    }
  }

  async function changeMapping(mapping: Mapping): Promise<void> {
    if (!opened) return;
    setOpened({ ...opened, mapping });
    const sheet = await runInSlices(remap(opened.sheet, mapping));
    setOpened((latest) => (latest?.mapping === mapping ? { ...latest, sheet } : latest));
  }

  async function preview(): Promise<void> {
    if (!opened) return;
    const job = planSheet(notebook, opened.sheet, (column) => columnLabel(t, column), new Date());
    setPlan(await run(job));
  }

  const stepBack = (): void => (plan ? setPlan(undefined) : setOpened(undefined));
  return {
    refusal,
    opened,
    plan,
    progress,
    chooseFile: useOneAtATime(chooseFile),
    changeMapping,
    preview,
    stepBack,
  };
}
