import { usePortal } from "@gorhom/portal";
import { Fragment, type ReactNode, useId, useLayoutEffect } from "react";

/** The library's Portal forwards `children` a frame late, and a controlled field with a stale value drops keystrokes. */
export function SynchronousPortal({ children }: { children: ReactNode }): ReactNode {
	const portalName = useId();
	const { updatePortal, removePortal } = usePortal();
	useLayoutEffect(() => {
		// The host renders its portals without keys, so a sheet would inherit the state of the one it replaces.
		updatePortal(portalName, <Fragment key={portalName}>{children}</Fragment>);
	}, [updatePortal, portalName, children]);
	useLayoutEffect(() => () => removePortal(portalName), [removePortal, portalName]);
	return null;
}
