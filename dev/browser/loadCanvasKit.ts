declare function CanvasKitInit(): Promise<unknown>;

/** Loads Skia's WebAssembly build from dev/public. Skia's own LoadSkiaWeb breaks the iOS bundle. */
export async function loadCanvasKit(): Promise<void> {
	await new Promise((resolve, reject) => {
		document.head.append(
			Object.assign(document.createElement("script"), {
				src: "/canvaskit.js",
				onload: resolve,
				onerror: reject,
			}),
		);
	});
	Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
}
