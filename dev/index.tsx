import { registerRootComponent } from "expo";

import { Root } from "@/Root";
import type { Services } from "@/stores/services";

import "./frame/frame.css";
import { SampleControls } from "./frame/SampleControls";
import { BrowserDatePicker } from "./standIns/BrowserDatePicker";
import { createBrowserFiles } from "./standIns/browserFiles";
import { browserPrinter } from "./standIns/browserPrinter";
import { openBrowserStore } from "./standIns/browserStore";

void openBrowserStore().then((store) => {
  const files = createBrowserFiles();
  const services: Services = {
    store,
    files,
    eraser: { eraseStore: store.clear, clearCache: files.forgetPicked },
    printer: browserPrinter,
    DatePicker: BrowserDatePicker,
  };

  // The benchmark times a launch from here, which leaves out the stand-in store's own loading.
  performance.mark("launch");
  registerRootComponent(() => (
    <>
      <Root services={services} />
      <SampleControls store={store} />
    </>
  ));
});
