import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { MAX_FILE_BYTES } from "@/core/platform/fileGateway";
import { createPhoneServices } from "@/services";

// expo-file-system runs on the in-memory disk that it ships for tests.
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-mmkv", () => ({ createMMKV: jest.fn() }));
jest.useFakeTimers();

const MINUTE = 60_000;
const { files, eraser, printer } = createPhoneServices();

const backup = (name, ...chunks) => ({ name, mimeType: "application/json", chunks });
const sharedFiles = () => shareAsync.mock.calls.map(([uri]) => new File(uri));
const namesIn = (entry) =>
  entry instanceof Directory ? entry.list().flatMap(namesIn) : entry.name;

function fileWith(text, ...path) {
  const file = new File(...path);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

function choose(text, size) {
  const file = fileWith(text, "file:///elsewhere/chosen");
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri, name: "Cases.txt", size }] });
  return file;
}

beforeEach(() => Paths.cache.list().forEach((entry) => entry.delete()));

describe("picking a file", () => {
  test("offers every type of file, and gives nothing when cancelled", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await files.pick()).toBeNull();
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: "*/*", copyToCacheDirectory: false });
  });

  test.each([3, 0, null])("gives its size and bytes when the picker says %s", async (size) => {
    choose("aβ", size);
    const picked = await files.pick();
    expect(picked).toMatchObject({ name: "Cases.txt", size: 3 });
    expect([...(await files.read(picked))]).toEqual([0x61, 0xce, 0xb2]);
  });

  test("keeps no copy of one over 50 MB", async () => {
    choose("huge", MAX_FILE_BYTES + 1);
    expect(await files.pick()).toMatchObject({ size: MAX_FILE_BYTES + 1 });
    expect(namesIn(Paths.cache)).toEqual([]);
  });

  test.each([4, MAX_FILE_BYTES + 1])(
    "of %d bytes ends with iOS's copy gone and Android's original untouched",
    async (size) => {
      const chosen = choose("text", size);
      await files.pick();
      eraser.clearCache();
      expect(namesIn(Paths.cache)).toEqual([]);
      expect(chosen.exists).toBe(Platform.OS === "android");
    },
  );
});

describe("an export", () => {
  test("is shared whole, as UTF-8, under its own name", async () => {
    await files.writeAndShare(backup("a #1.json", '["β', '🐕"]'));
    const [file] = sharedFiles();
    expect([file.name, file.textSync()]).toEqual(["a #1.json", '["β🐕"]']);
    expect(shareAsync.mock.lastCall[1].mimeType).toBe("application/json");
  });

  test("waits for the share sheet that is still open", async () => {
    shareAsync.mockImplementationOnce(() => new Promise((close) => setTimeout(close, MINUTE)));
    void files.writeAndShare(backup("same.json", "first"));
    void files.writeAndShare(backup("same.json", "second"));
    await jest.advanceTimersByTimeAsync(MINUTE - 1);
    expect(shareAsync).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(sharedFiles().map((file) => file.textSync())).toEqual(["first", "second"]);
  });

  test("that can't be written is reported, leaves nothing, and doesn't block the next", async () => {
    jest.spyOn(File.prototype, "open").mockImplementationOnce(() => {
      throw new Error("No space left");
    });
    await expect(files.writeAndShare(backup("failed.json", "{}"))).rejects.toThrow("No space");
    await files.writeAndShare(backup("next.json", "{}"));
    expect(namesIn(Paths.cache)).toEqual(["next.json"]);
    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  test("is cleared after an hour, and no sooner", async () => {
    await files.writeAndShare(backup("old.json", "{}"));
    jest.advanceTimersByTime(2 * MINUTE);
    await files.writeAndShare(backup("recent.json", "{}"));
    jest.advanceTimersByTime(59 * MINUTE);
    eraser.clearCache();
    expect(namesIn(Paths.cache)).toEqual(["recent.json"]);
  });
});

describe("a PDF", () => {
  const printed = () => fileWith("%PDF", Paths.cache, "Print", "3f2a.pdf");

  test.each([
    ["portrait", 595, 842],
    ["landscape", 842, 595],
  ])("is printed on %s A4 with margins, and shared by name", async (orientation, width, height) => {
    printToFileAsync.mockResolvedValue({ uri: printed().uri });
    await printer.printAndShare({ name: "log.pdf", html: "<p>Log</p>", orientation });
    const margins = { top: 36, right: 36, bottom: 36, left: 36 };
    expect(printToFileAsync.mock.lastCall).toMatchObject([
      { html: "<p>Log</p>", width, height, margins },
    ]);
    expect(sharedFiles()[0].textSync()).toBe("%PDF");
    expect(namesIn(Paths.cache)).toEqual(["log.pdf"]);
  });

  test("that failed half way is cleared", () => {
    printed();
    eraser.clearCache();
    expect(namesIn(Paths.cache)).toEqual([]);
  });
});
