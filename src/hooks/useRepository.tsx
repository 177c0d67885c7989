import {
  createContext,
  useCallback,
  useEffect,
  type PropsWithChildren,
  type ReactNode
} from "react";

import { useAdapters } from "./useAdapters";
import { useAsyncValue } from "./useAsyncValue";
import { useRequiredContext } from "./useRequiredContext";
import { PendingScreen } from "../components/controls/PendingScreen";
import type { CardRepository } from "../services/database/cardRepository";
import { openLibrary } from "../services/library/openLibrary";

const RepositoryContext = createContext<CardRepository | null>(null);

/** Renders `children` once the database is open, and a retry screen if it fails to open. */
export function RepositoryProvider({ children }: PropsWithChildren): ReactNode {
  const adapters = useAdapters();
  const library = useAsyncValue(useCallback(() => openLibrary(adapters), [adapters]));

  useEffect(() => {
    if (library.status !== "loading") {
      adapters.hideSplashScreen();
    }
  }, [adapters, library.status]);

  if (library.status !== "ready") {
    return <PendingScreen query={library} errorTitle="Couldn’t open your cards" />;
  }
  return <RepositoryContext value={library.value}>{children}</RepositoryContext>;
}

export function useRepository(): CardRepository {
  return useRequiredContext(RepositoryContext, "RepositoryProvider");
}
