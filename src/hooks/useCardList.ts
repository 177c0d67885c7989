import { useCallback, useState } from "react";

import { useLibraryQuery } from "./useLibraryQuery";
import { useRepository } from "./useRepository";
import type { CardStatus, CardWithPhoto } from "../types/card";
import type { AsyncValue } from "../types/controls";

/** `searchText` is the text that produced `items`, which lags behind the search field. */
type CardPage = { items: CardWithPhoto[]; searchText: string };

type CardList = AsyncValue<CardPage> & { loadMore: () => void };

const FIRST_PAGE_SIZE = 24;

export function useCardList(status: CardStatus, searchText = ""): CardList {
  const repository = useRepository();
  const [paging, setPaging] = useState({ searchText, limit: FIRST_PAGE_SIZE });
  const limit = paging.searchText === searchText ? paging.limit : FIRST_PAGE_SIZE;
  const query = useLibraryQuery(
    useCallback(
      async () => ({
        items: await repository.listCards({ status, searchText, limit }),
        searchText
      }),
      [repository, status, searchText, limit]
    )
  );

  function loadMore(): void {
    // Each load reads from the first row, so doubling keeps the total work linear.
    if (query.status === "ready" && query.value.items.length === limit) {
      setPaging({ searchText, limit: 2 * limit });
    }
  }

  return { ...query, loadMore };
}
