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
import { discardStaleThumbnails } from "../services/thumbnails/thumbnailFiles";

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

  const repository = library.status === "ready" ? library.value : null;
  // The Library's effect runs before this one, so its first rows do not wait for the cleanup.
  useEffect(() => {
    if (repository !== null) {
      discardStaleThumbnails(repository, adapters).catch(() => undefined);
    }
  }, [repository, adapters]);

  if (repository === null) {
    return <PendingScreen query={library} errorTitle="Couldn’t open your cards" />;
  }
  return <RepositoryContext value={repository}>{children}</RepositoryContext>;
}

export function useRepository(): CardRepository {
  return useRequiredContext(RepositoryContext, "RepositoryProvider");
}
