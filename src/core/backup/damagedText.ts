import { dayOf } from "../case/day";
import type { DamagedRecord } from "../notebook/types";
import type { OutgoingFile } from "../platform/fileGateway";

export function damagedTextFile(damaged: readonly DamagedRecord[], now: Date): OutgoingFile {
  return {
    name: `caseburrow-damaged-${dayOf(now)}.json`,
    mimeType: "application/json",
    chunks: [JSON.stringify(damaged, null, 2)],
  };
}
