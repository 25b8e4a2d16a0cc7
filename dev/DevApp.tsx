import type { ReactNode } from "react";
import { App } from "@/app/App";
import { FakeStoreDialog } from "./billing/FakeStoreDialog";
import { createDevServices } from "./services/createDevServices";
import { ToastOverlay } from "./services/ToastOverlay";

const services = createDevServices();

export function DevApp(): ReactNode {
	return (
		<>
			<App services={services} />
			<FakeStoreDialog />
			<ToastOverlay />
		</>
	);
}
