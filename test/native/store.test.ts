import { File, Paths } from "expo-file-system";
import { createMMKV, deleteMMKV } from "react-native-mmkv";

import { openStore } from "@/services/store";

jest.mock("react-native-mmkv", () => {
  const { createMockMMKV } = jest.requireActual("react-native-mmkv/src/createMMKV/createMockMMKV");
  return { createMMKV: jest.fn(createMockMMKV), deleteMMKV: jest.fn() };
});

function open() {
  const file = new File(Paths.document, "mmkv", "notebook");
  file.create({ intermediates: true, overwrite: true });
  return { ...openStore(), file, mmkv: createMMKV.mock.results[0].value };
}

test("a damaged store is recovered, not discarded", () => {
  open();
  expect(createMMKV).toHaveBeenCalledWith({ id: "notebook", recoveryStrategy: "recover-on-error" });
});

test("what is set can be read, listed and deleted", () => {
  const { store } = open();
  store.set("case:a", "β");
  store.set("case:b", "μ");
  store.delete("case:a");
  expect(store.getAllKeys()).toEqual(["case:b"]);
  expect([store.getString("case:a"), store.getString("case:b")]).toEqual([undefined, "μ"]);
});

test("a delete that the store didn't take throws, and one of a missing key doesn't", () => {
  const { store, mmkv } = open();
  store.set("draft", "{}");
  mmkv.remove = () => false;
  expect(() => store.delete("draft")).toThrow("draft");
  expect(() => store.delete("missing")).not.toThrow();
});

test("erasing removes the file once MMKV has let go of it, and the store carries on empty", () => {
  const { store, eraseStore, mmkv, file } = open();
  store.set("case:a", "old");
  mmkv.trim = jest.fn(() => file.exists);
  eraseStore();
  expect(mmkv.trim).toHaveLastReturnedWith(true);
  expect(file.exists).toBe(false);
  store.set("case:b", "new");
  expect(store.getAllKeys()).toEqual(["case:b"]);
});

test("erasing doesn't free the instance that MMKV calls when the app comes back", () => {
  open().eraseStore();
  expect(deleteMMKV).not.toHaveBeenCalled();
});
