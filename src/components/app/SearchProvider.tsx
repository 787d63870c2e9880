import { useState, type ReactNode } from "react";

import { useNotebook } from "@/stores/notebook";
import { createSearchStore, SearchContext } from "@/stores/search";

export function SearchProvider({ children }: { children: ReactNode }): ReactNode {
  const notebook = useNotebook();
  const [search] = useState(() => createSearchStore(notebook));
  return <SearchContext value={search}>{children}</SearchContext>;
}
