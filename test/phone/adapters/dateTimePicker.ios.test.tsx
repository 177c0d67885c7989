import { fireEvent, renderAsync, screen } from "@testing-library/react-native";

import { IosDateTimePicker } from "../../../src/adapters/IosDateTimePicker";
import { TEST_NOW } from "../../support/testCards";

it("confirms the initial value when Done is pressed without a change", async () => {
  const onConfirm = jest.fn();
  await renderAsync(
    <IosDateTimePicker
      mode="date"
      initialValue={TEST_NOW}
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />
  );
  fireEvent.press(screen.getByRole("button", { name: "Done" }), { nativeEvent: {} });
  expect(onConfirm).toHaveBeenCalledWith(TEST_NOW);
});
