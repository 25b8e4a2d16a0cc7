import { replaceEqualDeep } from "@tanstack/react-query";
import { useState } from "react";
import { usePlan } from "@/stores/accountStore";
import { usePageStore } from "@/stores/pageStore";
import { listMenuRows, type MenuRow } from "../menuRows";

/** Returns the menu's rows. Unchanged rows keep their identity, so an edit re-renders only its own row. */
export function useMenuRows(): MenuRow[] {
	const content = usePageStore((state) => state.content);
	const latestRows = listMenuRows(content, usePlan());
	const [previousRows, setPreviousRows] = useState(latestRows);
	const rows = replaceEqualDeep(previousRows, latestRows);
	if (rows !== previousRows) setPreviousRows(rows);
	return rows;
}
