import { registerRootComponent } from "expo";
import { createElement } from "react";
import App from "../src/app/app";
import { createDevice } from "../src/services/device.service";
import { createServices, type AppServices } from "../src/services/services";
import { createDevBilling } from "./billing/dev-billing";
import { createDevClock } from "./tools/dev-clock";
import { DevTools } from "./tools/DevTools";

const clock = createDevClock();
const billing = createDevBilling(() => services);

const services: AppServices = createServices({
  device: createDevice(),
  clock,
  billing,
  loadBackend: async () => (await import("./services/connect")).connectEmulators(),
});

registerRootComponent(() =>
  createElement(DevTools, { services, clock, billing }, createElement(App, { services })),
);
