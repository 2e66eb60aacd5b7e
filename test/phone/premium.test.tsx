import { fireEventAsync, screen } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { PLANS } from "../../dev/billing/store";
import { sharePdf } from "../../src/services/pdf/share-pdf";
import { pressButton, startCourse } from "./support/app";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

describe("a paywall whose prices fail to load", () => {
  beforeEach(async () => {
    const getPlans = jest.fn().mockRejectedValueOnce(new Error("Store unavailable"));
    await startCourse({ billing: { getPlans: getPlans.mockResolvedValue(PLANS) } });
    await fireEventAsync.press(await screen.findByText("Progress"));
    await pressButton("Unlock readiness detail");
    await screen.findByText("The store's prices couldn't be loaded.");
  });

  test("cannot start a purchase", () => {
    expect(screen.getByRole("button", { name: "Subscribe" })).toBeDisabled();
  });

  test("shows the prices after a retry", async () => {
    await pressButton("Try again");
    expect(await screen.findByRole("button", { name: /^Subscribe for \$4\.99/ })).toBeEnabled();
  });
});

describe("sharePdf", () => {
  beforeEach(() => {
    printToFileAsync.mockImplementation(async ({ html }) => {
      const file = new File(Paths.cache, "random-name.pdf");
      file.write(html);
      return { uri: file.uri };
    });
  });

  const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

  test("shares the PDF under the given name", async () => {
    await sharePdf("first", "report.pdf");
    expect(getSharedFile().name).toBe("report.pdf");
  });

  test("replaces an earlier PDF of that name", async () => {
    await sharePdf("first", "report.pdf");
    await sharePdf("second", "report.pdf");
    expect(await getSharedFile().text()).toBe("second");
  });
});
