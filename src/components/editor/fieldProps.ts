import type { Dispatch, SetStateAction } from "react";

import type { CaseForm } from "@/core/case/form";

import type { FormControls } from "./useFormLayout";

export interface FormAccess {
  setForm: Dispatch<SetStateAction<CaseForm>>;
  controls: FormControls;
}

/** An input whose text wraps, and in which Return moves on. A browser reads only `blurOnSubmit`. */
export const RETURN_MOVES_ON = {
  multiline: true,
  enterKeyHint: "next",
  submitBehavior: "submit",
  blurOnSubmit: true,
} as const;
