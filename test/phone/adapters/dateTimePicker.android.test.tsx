import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";

import { AndroidDateTimePicker } from "../../../src/adapters/AndroidDateTimePicker";
import { TEST_NOW } from "../../support/testCards";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn() }
}));

function createPicker() {
  return (
    <AndroidDateTimePicker
      mode="time"
      initialValue={new Date(TEST_NOW)}
      uses24HourClock
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
    />
  );
}

it("opens one dialog however often it renders", () => {
  render(createPicker()).rerender(createPicker());
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it("passes the device's 24-hour setting", () => {
  render(createPicker());
  expect(DateTimePickerAndroid.open).toHaveBeenCalledWith(
    expect.objectContaining({ is24Hour: true })
  );
});
