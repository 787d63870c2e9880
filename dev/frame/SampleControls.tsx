import { useState, type ReactNode } from "react";
import { createPortal } from "react-dom";

import type { Case } from "@/core/case/case";
import { openNotebook } from "@/core/notebook/notebook";
import { runAtOnce } from "@/core/work/job";

import { generateCases } from "../samples/generate";
import { writtenCases } from "../samples/written";
import type { BrowserStore } from "../standIns/browserStore";

/** Sits beside the phone frame in a wide window, and adds sample cases behind the app's back. */
export function SampleControls({ store }: { store: BrowserStore }): ReactNode {
  const [loading, setLoading] = useState(false);

  async function load(makeCases: () => Case[]): Promise<void> {
    setLoading(true);
    await store.flushed();
    const notebook = openNotebook(store);
    runAtOnce(notebook.load());
    runAtOnce(
      notebook.applyBatch({ cases: makeCases().filter(({ id }) => !notebook.getCase(id)) }),
    );
    await store.flushed();
    location.assign("/");
  }

  return createPortal(
    <aside id="samples" aria-label="Sample cases">
      <p>Browser preview. Sample cases are model-written and are added to your own.</p>
      <button disabled={loading} onClick={() => load(() => writtenCases(new Date()))}>
        Load 40 sample cases
      </button>
      <button disabled={loading} onClick={() => load(() => generateCases(5000))}>
        Load 5,000 generated cases
      </button>
    </aside>,
    document.body,
  );
}
