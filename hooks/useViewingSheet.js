import { getCalendarDate } from "@backrow/domain/watchEntries";
import { useState } from "react";
import { useDisclosure } from "./useDisclosure";

/** Opens ViewingSheet for a new or an existing watch entry. Pass `sheetProps` to the sheet. */
export function useViewingSheet() {
  const { isVisible, open, close } = useDisclosure();
  const [draft, setDraft] = useState(null);

  function openNewEntry(title) {
    setDraft({ title, entry: null, watchedAt: getCalendarDate(Date.now()) });
    open();
  }

  function openEntry(entry) {
    setDraft({ title: entry.title, entry, watchedAt: entry.watchedAt });
    open();
  }

  return {
    openNewEntry,
    openEntry,
    sheetProps: { isVisible, onClose: close, draft, onChangeDraft: setDraft },
  };
}
