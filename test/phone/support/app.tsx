import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEventAsync, renderAsync, screen, within } from "@testing-library/react-native";
import App from "../../../src/app/app";
import { questionById } from "../../../src/content/catalog";
import { pressesFor } from "../../../src/domain/entry/presses";
import { BackendError } from "../../../src/services/backend";
import { deviceClock } from "../../../src/services/clock.service";
import { createDevice } from "../../../src/services/device.service";
import { createServices } from "../../../src/services/services";
// Loaded up front, so that transforming it does not count against a test's timeout.
import "../../../src/app/navigation/deferred-screens";

beforeEach(() => AsyncStorage.clear());

/** Renders the whole app on the mocked native modules, with the backend unreachable. */
export async function launchApp({ billing } = {}) {
  const services = createServices({
    device: createDevice(),
    clock: deviceClock,
    billing,
    loadBackend: () => Promise.reject(new BackendError("unreachable")),
  });
  await renderAsync(<App services={services} />);
  return services;
}

export async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole("button", { name }));
}

export async function startCourse(options) {
  const services = await launchApp(options);
  await pressButton("Start from Chapter 1");
  return services;
}

export async function pressKeys(labels) {
  const keypad = within(screen.getByLabelText("Keypad"));
  for (const label of labels) await fireEventAsync.press(keypad.getByLabelText(label));
}

export async function submitCorrectAnswer() {
  const card = await screen.findByTestId(/^question:/);
  const { answer, choices, extraKeys } = questionById(card.props.testID.replace("question:", ""));
  if (choices) await fireEventAsync.press(screen.getAllByRole("radio")[choices.indexOf(answer)]);
  else await pressKeys(pressesFor(answer, extraKeys).map(({ label }) => label));
  await pressButton("Submit");
}
