import type { LaunchOptions } from "@playwright/test";
import which from "which";

/** Launches the Chromium at CHROMIUM_PATH or on PATH, able to resolve only this computer. */
export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
	executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
	args: [
		"--disable-background-networking",
		"--disable-component-update",
		"--disable-quic",
		"--no-proxy-server",
		"--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
	],
};
