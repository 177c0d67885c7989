import { act, screen } from "@testing-library/react-native";

import { createTestCard } from "../support/testCards";
import { pressControl, readAutosavedCard, renderEditor } from "./support/renderApp";

it.each([
  ["date", { eventDate: "2027-03-14", eventTime: null }],
  ["time", { eventDate: null, eventTime: "23:30" }]
])("stores only the %s of a picked instant", async (name, expectedFields) => {
  const library = await renderEditor(createTestCard());
  await pressControl("Event", "tab");
  await pressControl(`Add a ${name}`);

  const picker = screen.UNSAFE_getByType(library.adapters.DateTimePicker);
  await act(async () => picker.props.onConfirm(new Date(2027, 2, 14, 23, 30)));

  expect(await readAutosavedCard(library)).toMatchObject(expectedFields);
});

it.each([
  ["date", "eventDate"],
  ["time", "eventTime"],
  ["location", "eventLocation"]
])("clears only the event %s", async (name, field) => {
  const event = { eventDate: "2027-03-14", eventTime: "18:00", eventLocation: "Park" };
  const library = await renderEditor(createTestCard(event));
  await pressControl("Event", "tab");
  await pressControl(`Clear ${name}`);
  expect(await readAutosavedCard(library)).toMatchObject({ ...event, [field]: null });
});
