// First, because ids need the `crypto.getRandomValues` that Hermes lacks.
import "react-native-get-random-values";

import { registerRootComponent } from "expo";
import { createElement } from "react";

import { Root } from "@/Root";
import { createPhoneServices } from "@/services";

const services = createPhoneServices();

registerRootComponent(() => createElement(Root, { services }));
