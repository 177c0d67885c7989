import type { SlotField } from "../types/catalog";

export const STORAGE_ERROR_MESSAGE = "Couldn't create the file. Free some space and try again.";
export const UNREADABLE_IMAGE_MESSAGE = "This image couldn't be opened";
export const INVALID_BACKUP_MESSAGE = "This isn't a valid backup";
export const TEXT_CUT_OFF_MESSAGE = "Text is cut off";

export const FIELD_LABELS: Record<SlotField, string> = {
  heading: "Heading",
  recipient: "Recipient",
  message: "Message",
  event: "Event",
  sender: "Sender"
};
