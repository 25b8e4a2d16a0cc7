import type { BuildOptions } from "esbuild";
import { dependencies } from "./package.json";

/** Cloud Build installs functions/package.json alone, so every import outside its `dependencies` is bundled. */
export const BUNDLE_OPTIONS: BuildOptions = {
	bundle: true,
	platform: "node",
	target: "node20",
	external: Object.keys(dependencies),
	sourcemap: true,
	logLevel: "warning",
};
