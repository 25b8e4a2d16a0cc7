import { usePortal } from "@gorhom/portal";
import { type ReactNode, useId, useLayoutEffect } from "react";

/** The library's Portal forwards `children` a frame late, and a controlled field with a stale value drops keystrokes. */
export function SynchronousPortal({ children }: { children: ReactNode }): ReactNode {
	const portalName = useId();
	const { updatePortal, removePortal } = usePortal();
	useLayoutEffect(() => updatePortal(portalName, children), [updatePortal, portalName, children]);
	useLayoutEffect(() => () => removePortal(portalName), [removePortal, portalName]);
	return null;
}
