// Installs and loads a copy of the built functions outside the repository, as Cloud Build does.
import assert from "node:assert/strict";
import { execFileSync, spawnSync } from "node:child_process";
import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const LOAD_ARGUMENTS = ["--print", 'Object.keys(require(".")).join(", ")'];
const packageDirectory = mkdtempSync(join(tmpdir(), "wijha-functions-"));

try {
	for (const path of ["package.json", "dist"])
		cpSync(join("functions", path), join(packageDirectory, path), { recursive: true });
	execFileSync("npm", ["install", "--omit=dev"], { cwd: packageDirectory, stdio: "inherit" });
	execFileSync("node", LOAD_ARGUMENTS, { cwd: packageDirectory, stdio: "inherit" });

	const unconfiguredStart = spawnSync("node", LOAD_ARGUMENTS, {
		cwd: packageDirectory,
		encoding: "utf8",
		env: { ...process.env, FUNCTION_TARGET: "servePublicSite" },
	});
	assert.match(unconfiguredStart.stderr, /PUBLIC_BASE_URL is not set/);
} finally {
	rmSync(packageDirectory, { recursive: true });
}
