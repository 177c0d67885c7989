import type { ReactNode } from "react";

import { EmptyLibraryIllustration } from "../../artwork/identity/EmptyLibraryIllustration";
import { Button } from "../controls/Button";
import { EmptyState } from "../controls/EmptyState";
import { ScrollColumn } from "../controls/ScrollColumn";

export function EmptyLibrary({ onCreate }: { onCreate: () => void }): ReactNode {
  return (
    <ScrollColumn>
      <EmptyState
        Illustration={EmptyLibraryIllustration}
        title="No cards yet"
        message={"Make something kind for someone.\nIt stays here until you share it."}
      >
        <Button label="Create" icon="add" onPress={onCreate} />
      </EmptyState>
    </ScrollColumn>
  );
}
