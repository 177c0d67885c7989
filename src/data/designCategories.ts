import type { DesignCategory } from "../types/catalog";

export const designCategories: readonly DesignCategory[] = [
  "birthday",
  "thankYou",
  "congratulations",
  "invitation",
  "everyday"
];

export const CATEGORY_LABELS: Record<DesignCategory, string> = {
  birthday: "Birthday",
  thankYou: "Thank you",
  congratulations: "Congratulations",
  invitation: "Invitation",
  everyday: "Everyday"
};
