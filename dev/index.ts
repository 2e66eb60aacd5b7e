import { registerRootComponent } from "expo";
import { createElement } from "react";
import App from "../src/app/app";
import { deviceClock } from "../src/services/clock.service";
import { createDevice } from "../src/services/device.service";
import { createServices } from "../src/services/services";

const services = createServices({
  device: createDevice(),
  clock: deviceClock,
  loadBackend: async () => (await import("./services/connect")).connectEmulators(),
});

registerRootComponent(() => createElement(App, { services }));
