import * as z from "zod/mini";

import { uniqueChips } from "../case/chips";
import type { KeyValueStore } from "../platform/keyValueStore";
import { isObject, parseJson } from "./json";
import { KEYS } from "./keys";
import type { Records } from "./records";
import { openSlot, type Slot } from "./slot";
import { LIBRARY_SORTS, type Settings } from "./types";

const STORE_VERSION = 1;
const RECENT_SEARCHES = 10;

const settingsSchema = z.object({
  noticeAccepted: z.catch(z.boolean(), false),
  librarySort: z.catch(z.enum(LIBRARY_SORTS), "updated"),
  recentSearches: z.catch(z.array(z.string()), []),
  schemaVersion: z.catch(z.literal(STORE_VERSION), STORE_VERSION),
  logColumns: z.catch(z.nullable(z.array(z.string())), null),
});

export function isFromNewerVersion(store: KeyValueStore): boolean {
  const settings = parseJson(store.getString(KEYS.settings) ?? "{}");
  const version = isObject(settings) && settings.schemaVersion;
  return typeof version === "number" && version > STORE_VERSION;
}

export function openSettings(records: Records): Slot<Settings> {
  return openSlot<Settings>(records, KEYS.settings, settingsSchema, settingsSchema.parse({}));
}

export function withSearch(settings: Settings, query: string): Settings {
  const typed = query.trim();
  if (typed === "" || typed === settings.recentSearches[0]) return settings;
  const recentSearches = uniqueChips([typed, ...settings.recentSearches]).slice(0, RECENT_SEARCHES);
  return { ...settings, recentSearches };
}
