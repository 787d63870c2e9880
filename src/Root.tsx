import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";

import { ServicesContext, type Services } from "@/stores/services";

import "../global.css";

const routes = require.context("../app");

/** The whole app. Each entry point hands in its own services. */
export function Root({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
