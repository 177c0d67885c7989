import { createContext, type PropsWithChildren, type ReactNode } from "react";

import { useRequiredContext } from "./useRequiredContext";
import type { Adapters } from "../types/adapters";

const AdaptersContext = createContext<Adapters | null>(null);

export function AdaptersProvider({
  adapters,
  children
}: PropsWithChildren<{ adapters: Adapters }>): ReactNode {
  return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
}

export function useAdapters(): Adapters {
  return useRequiredContext(AdaptersContext, "AdaptersProvider");
}
