import { Directory, File, Paths } from "expo-file-system";

/** How long another app gets to finish reading a shared file. */
const EXPORT_LIFE_MS = 60 * 60 * 1000;

const exportsFolder = (): Directory => new Directory(Paths.cache, "exports");

/** Where expo-print writes. A print that fails leaves its file there. */
const printsFolder = (): Directory => new Directory(Paths.cache, "Print");

/** The one place for a copy of a picked file, so that each pick replaces the last. */
export function pickedCopy(): File {
  return new File(Paths.cache, "picked");
}

/** Each export gets a folder named by the time, so it never overwrites one still being read. */
export function placeForExport(name: string): File {
  const folder = new Directory(exportsFolder(), String(Date.now()));
  folder.create({ intermediates: true, idempotent: true });
  return new File(folder, name);
}

export function clearCache(): void {
  const exported = exportsFolder().exists ? exportsFolder().list() : [];
  const old = exported.filter(({ name }) => Math.abs(Date.now() - Number(name)) > EXPORT_LIFE_MS);
  for (const leftover of [pickedCopy(), printsFolder(), ...old]) {
    if (leftover.exists) leftover.delete();
  }
}
