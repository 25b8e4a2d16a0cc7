// Exports the production entry for iOS and Android, then checks what each bundle contains and its size.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { sumBy, uniq } from "es-toolkit";

const OUTPUT_DIRECTORY = "dist";
const MAX_BYTECODE_BYTES = 9_000_000;
const MAX_FONT_BYTES = 4_000_000;
const DEVELOPMENT_MODULE_PATTERN = /^\/?(?:dev\/|(?:src|packages)\/(?:.+\/)?test\/)/;

interface PlatformExport {
	bundle: string;
	assets: { path: string; ext: string }[];
}

function readOutputJson<Value>(path: string): Value {
	return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), "utf8"));
}

function getOutputBytes(path: string): number {
	return statSync(join(OUTPUT_DIRECTORY, path)).size;
}

function checkPlatformExport(platform: string, { bundle, assets }: PlatformExport): void {
	const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
	const bytecodeBytes = getOutputBytes(bundle);
	const fontBytes = sumBy(
		uniq(assets.filter(({ ext }) => ext === "ttf").map(({ path }) => path)),
		getOutputBytes,
	);
	console.log(
		`${platform}: ${sources.length} modules, ${bytecodeBytes} bytes of bytecode, ${fontBytes} bytes of fonts`,
	);

	assert(
		sources.includes("/src/app/App.tsx"),
		`The ${platform} source map does not list paths relative to the repository root`,
	);
	assert.deepEqual(
		sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source)),
		[],
	);
	assert(
		bytecodeBytes < MAX_BYTECODE_BYTES,
		`${platform} bytecode must be under ${MAX_BYTECODE_BYTES} bytes`,
	);
	assert(fontBytes < MAX_FONT_BYTES, `${platform} fonts must be under ${MAX_FONT_BYTES} bytes`);
}

execFileSync("expo", ["export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY], {
	stdio: "inherit",
});
const { fileMetadata } = readOutputJson<{
	fileMetadata: Record<"ios" | "android", PlatformExport>;
}>("metadata.json");
checkPlatformExport("ios", fileMetadata.ios);
checkPlatformExport("android", fileMetadata.android);
