import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";

import { AppProviders } from "@/components/app/AppProviders";
import { Navigator } from "@/components/app/Navigator";
import { NotebookProvider } from "@/components/app/NotebookProvider";
import { SearchProvider } from "@/components/app/SearchProvider";

void preventAutoHideAsync();

// Home lies under any screen that a link opens.
export const unstable_settings = { anchor: "index" };

export default function AppLayout(): ReactNode {
  return (
    <AppProviders>
      <NotebookProvider>
        <SearchProvider>
          <Navigator />
        </SearchProvider>
      </NotebookProvider>
    </AppProviders>
  );
}
