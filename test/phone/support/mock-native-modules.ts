import "react-native-gesture-handler/jestSetup";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock("expo-crypto", () => ({
  getRandomValues: jest.requireActual("node:crypto").getRandomValues,
}));
jest.mock("expo-audio", () => ({
  setAudioModeAsync: async () => undefined,
  createAudioPlayer: () => ({ play: jest.fn(), seekTo: async () => undefined }),
}));
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
