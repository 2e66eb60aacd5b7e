import { registerRootComponent } from "expo";
import { createElement } from "react";
import App from "./src/app/app";
import { readFirebaseOptions } from "./src/firebase/config";
import { deviceClock } from "./src/services/clock.service";
import { createDevice } from "./src/services/device.service";
import { createServices } from "./src/services/services";

const options = readFirebaseOptions();

const services = createServices({
  device: createDevice(),
  clock: deviceClock,
  loadBackend: async () => (await import("./src/firebase/connect")).connectFirebase({ options }),
});

registerRootComponent(() => createElement(App, { services }));
